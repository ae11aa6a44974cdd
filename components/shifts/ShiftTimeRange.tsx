import { useTranslation } from 'react-i18next';

import { Text } from '~/components/ui';
import type { TextProps } from '~/components/ui/Text';
import { countDaysBetween } from '~/domain/dates';
import type { ShiftData } from '~/domain/shifts/shift';
import { toLocalDateTime } from '~/domain/timeZones';

interface ShiftTimeRangeProps extends TextProps {
  shift: Pick<ShiftData, 'start' | 'end'>;
  timeZone: string;
}

/** `19:00 – 07:00 +1`, or `Since 07:00` for an open shift. It can be nested in a `Text`. */
export function ShiftTimeRange({ shift, timeZone, ...textProps }: ShiftTimeRangeProps) {
  const { t } = useTranslation();
  const start = toLocalDateTime(shift.start, timeZone);
  if (shift.end === null) {
    return <Text {...textProps}>{t('shifts.since', { time: start.time })}</Text>;
  }
  const end = toLocalDateTime(shift.end, timeZone);
  const dayOffset = countDaysBetween(start.date, end.date);
  return (
    <Text {...textProps}>
      {`${start.time} – ${end.time}`}
      {dayOffset > 0 && (
        <Text variant="caption" weight="bold" color="primaryText">{`\u00a0+${dayOffset}`}</Text>
      )}
    </Text>
  );
}
