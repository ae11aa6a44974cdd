import { useCallback } from 'react';

import { Section, type SectionProps } from '~/dev/panel/controls';
import { usePolledValue } from '~/dev/panel/usePolledValue';

const VISIBLE_MESSAGE_COUNT = 3;

interface InboxMessage {
  to: string;
  code: string;
  receivedAt: string;
}

export function InboxSection({ adapters: { network } }: SectionProps) {
  const messages = usePolledValue(
    useCallback(async (): Promise<InboxMessage[]> => {
      const response = await fetch(`${network.apiUrl}/dev/inbox`);
      return response.json();
    }, [network])
  );

  return (
    <Section title="E-mail">
      {!messages && <p>Waiting for the server at {network.apiUrl}.</p>}
      {messages?.length === 0 && <p>Sign-in codes appear here.</p>}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, code, receivedAt }) => (
        <div key={to + receivedAt} role="group" aria-label={to} className="entry">
          <output className="figure">{code}</output>
          <p>{to}</p>
        </div>
      ))}
    </Section>
  );
}
