import { usePlatform } from '~/contexts/PlatformContext';
import type { Instant } from '~/domain/dates';
import { toLocalDate } from '~/domain/timeZones';
import { useFormatter } from '~/hooks/useFormatter';

/** Returns a function that formats an instant as a date in the device's time zone. */
export function useFormatInstant(): (instant: Instant) => string {
  const { clock } = usePlatform().adapters;
  const { formatShortDateWithYear } = useFormatter();
  return (instant) => formatShortDateWithYear(toLocalDate(instant, clock.getTimeZone()));
}
