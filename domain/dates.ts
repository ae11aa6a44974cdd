import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** `YYYY-MM-DD`. */
export type LocalDate = string;
/** `HH:mm`. */
export type LocalTime = string;
/** `YYYY-MM`. */
export type Month = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns noon of `date` in the device's zone, which no daylight saving change skips. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8)), 12);
}

export function formatLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(toDate), parseLocalDate(fromDate));
}

/** Returns the difference of the displayed times: 07:00:50 to 19:00:10 is 720 minutes. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.floor(end / MINUTE_MS) - Math.floor(start / MINUTE_MS);
}

export function getYear(dateOrMonth: LocalDate | Month): number {
  return Number(dateOrMonth.slice(0, 4));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return parseLocalDate(date).getDay();
}

export function getMonthOfDate(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month: Month, monthCount: number): Month {
  const monthIndex = getYear(month) * 12 + Number(month.slice(5)) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

/** Both ends are inclusive. */
export function listMonths(fromMonth: Month, toMonth: Month): Month[] {
  const months = [];
  for (let month = fromMonth; month <= toMonth; month = addMonthsToMonth(month, 1)) {
    months.push(month);
  }
  return months;
}

/** Returns `day` of `month`, or the month's last day when the month is shorter. */
export function getDateInMonth(month: Month, day: number): LocalDate {
  const dayCount = getDaysInMonth(parseLocalDate(`${month}-01`));
  return `${month}-${String(Math.min(day, dayCount)).padStart(2, '0')}`;
}
