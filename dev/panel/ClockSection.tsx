import { useCallback } from 'react';

import { Section, type SectionProps, Select, useFakeState } from '~/dev/panel/controls';
import { usePolledValue } from '~/dev/panel/usePolledValue';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/domain/dates';
import { toLocalDateTime } from '~/domain/timeZones';

const STEPS = {
  '+5 min': 5 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+12 h': 12 * HOUR_MS,
  '+1 day': DAY_MS,
  '+30 days': 30 * DAY_MS,
};
const TIME_ZONES = ['America/Sao_Paulo', 'America/Manaus', 'Europe/Lisbon'];

export function ClockSection({ adapters: { clock } }: SectionProps) {
  const { timeZone } = useFakeState(clock);
  usePolledValue(useCallback(async () => clock.now(), [clock]));
  const { date, time } = toLocalDateTime(clock.now(), timeZone);

  return (
    <Section title="Clock">
      <p className="figure">
        {date} {time}
      </p>
      <div className="buttons">
        {Object.entries(STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => clock.advance(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => clock.setState({ offsetMs: 0 })}>Real time</button>
      </div>
      <Select
        label="Time zone"
        value={timeZone}
        options={TIME_ZONES}
        onChange={(value) => clock.setState({ timeZone: value })}
      />
    </Section>
  );
}
