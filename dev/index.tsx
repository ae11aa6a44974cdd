import '@expo/metro-runtime';
import './browser/preview.css';

import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { enableScreens } from 'react-native-screens';

import { createBrowserAdapters } from '~/dev/browser/browserAdapters';
import { createRemountableRoot } from '~/dev/browser/createRemountableRoot';
import { loadRoboto } from '~/dev/browser/loadRoboto';
import { mountPhoneFrame, needsPhoneFrame } from '~/dev/browser/phoneFrame';
import { applyPendingScenario } from '~/dev/browser/scenario';
import { FakeDateTimePicker } from '~/dev/FakeDateTimePicker';
import { FakeDocumentPreview } from '~/dev/FakeDocumentPreview';
import { FakeMapPicker } from '~/dev/FakeMapPicker';
import { FakeProviderButton } from '~/dev/FakeProviderButton';
import { mountSimulatorPanel } from '~/dev/panel/SimulatorPanel';
import { handleGeofenceEvent } from '~/services/detection/handleGeofenceEvent';
import type { PlatformComponents } from '~/types/platformComponents';

const components: PlatformComponents = {
  DateTimePicker: FakeDateTimePicker,
  DocumentPreview: FakeDocumentPreview,
  MapPicker: FakeMapPicker,
  ProviderButton: FakeProviderButton,
};

async function startPreview() {
  const adapters = await createBrowserAdapters();
  adapters.geofencing.setEventHandler((event) => handleGeofenceEvent(adapters, event));
  mountSimulatorPanel(adapters);
  await applyPendingScenario(adapters);

  const { Root, remount } = createRemountableRoot({ adapters, components });
  registerRootComponent(Root);
  // The handle through which Playwright controls the preview.
  Object.assign(window, { simulator: { ...adapters, remount, router } });
}

// As on a phone, hidden tabs leave the layout and the focus order.
enableScreens();
loadRoboto();
if (needsPhoneFrame()) {
  mountPhoneFrame();
} else {
  startPreview();
}
