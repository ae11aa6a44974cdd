import {
  addDaysToDate,
  getDateInMonth,
  getWeekday,
  HOUR_MS,
  type LocalDate,
  type Month,
} from '~/domain/dates';
import { getNominalStart } from '~/domain/shifts/pricing';
import type { ShiftData } from '~/domain/shifts/shift';

export type ShiftPeriod = 'day' | 'night' | 'fullDay';

/** Below 24, so that a 24 h shift with an early exit is still a full day. */
const MIN_FULL_DAY_MS = 21 * HOUR_MS;

/** Returns the Sunday-to-Saturday weeks that contain a day of `month`. */
export function listWeeks(month: Month): LocalDate[][] {
  const firstDate = `${month}-01`;
  const leadingDayCount = getWeekday(firstDate);
  const dayCount = Number(getDateInMonth(month, 31).slice(8));
  return Array.from({ length: Math.ceil((leadingDayCount + dayCount) / 7) }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, weekday) =>
      addDaysToDate(firstDate, weekIndex * 7 + weekday - leadingDayCount)
    )
  );
}

export function getShiftPeriod(shift: ShiftData, timeZone: string): ShiftPeriod {
  const end = shift.end ?? shift.plannedEnd ?? shift.start;
  if (end - shift.start >= MIN_FULL_DAY_MS) return 'fullDay';
  return getNominalStart(shift, timeZone).isNight ? 'night' : 'day';
}
