import { useState } from 'react';
import { createRoot } from 'react-dom/client';

import type { FakeAdapters } from '~/dev/fakeAdapters';
import { AccountSection } from '~/dev/panel/AccountSection';
import { ClockSection } from '~/dev/panel/ClockSection';
import type { SectionProps } from '~/dev/panel/controls';
import { DeviceSection } from '~/dev/panel/DeviceSection';
import { InboxSection } from '~/dev/panel/InboxSection';
import { NotificationsSection } from '~/dev/panel/NotificationsSection';
import { ShareSection } from '~/dev/panel/ShareSection';
import { StoreSection } from '~/dev/panel/StoreSection';
import { WidgetSection } from '~/dev/panel/WidgetSection';
import { WorkplacesSection } from '~/dev/panel/WorkplacesSection';

function SimulatorPanel({ adapters }: SectionProps) {
  // On a phone, the user changes these things outside the app and then returns to it.
  const returnToApp = () => adapters.device.enterForeground();

  return (
    <aside
      aria-label="Simulator"
      className="simulator-panel"
      onChange={returnToApp}
      onClick={(event) => (event.target as Element).matches('button') && returnToApp()}>
      <InboxSection adapters={adapters} />
      <AccountSection />
      <WorkplacesSection adapters={adapters} />
      <ClockSection adapters={adapters} />
      <DeviceSection adapters={adapters} />
      <StoreSection adapters={adapters} />
      <NotificationsSection adapters={adapters} />
      <WidgetSection adapters={adapters} />
      <ShareSection adapters={adapters} />
    </aside>
  );
}

function CollapsiblePanel({ adapters }: SectionProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <div className="simulator-overlay">
      {isOpen && <SimulatorPanel adapters={adapters} />}
      <button
        className="simulator-toggle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}>
        Simulator
      </button>
    </div>
  );
}

/** Renders beside the phone frame when the app runs inside one, and behind a toggle otherwise. */
export function mountSimulatorPanel(adapters: FakeAdapters): void {
  const container = window.parent.document.createElement('div');
  container.className = 'simulator';
  window.parent.document.body.append(container);
  window.addEventListener('pagehide', () => container.remove());

  const Panel = window.frameElement ? SimulatorPanel : CollapsiblePanel;
  createRoot(container).render(<Panel adapters={adapters} />);
}
