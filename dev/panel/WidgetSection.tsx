import { Section, type SectionProps, useFakeState } from '~/dev/panel/controls';
import { getMonthOfDate } from '~/domain/dates';
import { toLocalDate } from '~/domain/timeZones';
import { createFormatter } from '~/utils/format';

const formatter = createFormatter('en');

export function WidgetSection({ adapters: { widget, clock } }: SectionProps) {
  const { snapshots } = useFakeState(widget);
  const { timeZone } = useFakeState(clock);
  const currentMonth = getMonthOfDate(toLocalDate(clock.now(), timeZone));
  const snapshot = snapshots.find(({ month }) => month === currentMonth);

  return (
    <Section title="Widget">
      {snapshot ? (
        <>
          <p className="figure">{formatter.formatAmount(snapshot.receivableCents)}</p>
          <p>
            {snapshot.month}: hours {snapshot.hours}, shifts {snapshot.shiftsDone}
          </p>
        </>
      ) : (
        <p>No data.</p>
      )}
    </Section>
  );
}
