import { Section, type SectionProps, useFakeState } from '~/dev/panel/controls';
import { toLocalDateTime } from '~/domain/timeZones';

const VISIBLE_NOTIFICATION_COUNT = 4;

export function NotificationsSection({ adapters: { notifier, clock } }: SectionProps) {
  const { sent, scheduled } = useFakeState(notifier);
  const latestSent = sent.slice(-VISIBLE_NOTIFICATION_COUNT).reverse();

  return (
    <Section title="Notifications">
      {sent.length === 0 && <p>None delivered.</p>}
      {latestSent.map(({ title, body, path }, index) => (
        <div key={index} className="entry">
          <strong>{title}</strong>
          <p>{body}</p>
          {path && <button onClick={() => notifier.open(path)}>Open</button>}
        </div>
      ))}
      <details>
        <summary>{scheduled.length} scheduled</summary>
        {scheduled.map(({ id, title, deliverAt }) => {
          const { date, time } = toLocalDateTime(deliverAt, clock.getTimeZone());
          return (
            <p key={id}>
              {date} {time}: {title}
            </p>
          );
        })}
      </details>
    </Section>
  );
}
