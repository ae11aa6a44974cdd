import { usePlatform } from '~/contexts/PlatformContext';
import type { Instant } from '~/domain/dates';
import { toLocalDateTime } from '~/domain/timeZones';
import { useFormatter } from '~/hooks/useFormatter';

/** Formats instants in the device's time zone. */
export function useInstantFormatter() {
  const { clock } = usePlatform().adapters;
  const { formatShortDateWithYear } = useFormatter();
  const toDeviceTime = (instant: Instant) => toLocalDateTime(instant, clock.getTimeZone());

  /** `21 out 2026` */
  const formatDate = (instant: Instant) => formatShortDateWithYear(toDeviceTime(instant).date);
  /** `21 out 2026, 14:42` */
  const formatDateTime = (instant: Instant) =>
    `${formatDate(instant)}, ${toDeviceTime(instant).time}`;

  return { formatDate, formatDateTime };
}
