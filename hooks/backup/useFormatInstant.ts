import { usePlatform } from '~/contexts/PlatformContext';
import type { Instant } from '~/domain/dates';
import { toLocalDateTime } from '~/domain/timeZones';
import { useFormatter } from '~/hooks/useFormatter';

/** Returns a formatter for the device's time zone: `21 out 2026, 14:42`. */
export function useFormatInstant(): (instant: Instant) => string {
  const { clock } = usePlatform().adapters;
  const { formatShortDateWithYear } = useFormatter();
  return (instant) => {
    const { date, time } = toLocalDateTime(instant, clock.getTimeZone());
    return `${formatShortDateWithYear(date)}, ${time}`;
  };
}
