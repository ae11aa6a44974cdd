import {
  addDaysToDate,
  addMonthsToMonth,
  countDaysBetween,
  getDateInMonth,
  getMonthOfDate,
  getWeekday,
  listMonths,
  type LocalDate,
  type Month,
} from '~/domain/dates';

export const MAX_RECURRENCE_MONTHS = 24;
export const RECURRENCE_MONTH_PRESETS = [3, 6, 12, MAX_RECURRENCE_MONTHS];
export const MAX_INTERVAL_WEEKS = 12;
export const MAX_INTERVAL_DAYS = 60;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const ORDINALS = [1, 2, 3, 4, -1] as const;

/** Hours of work × hours of rest. */
export const RECURRENCE_PRESETS = [
  { name: '12×36', shiftHours: 12, intervalDays: 2 },
  { name: '12×60', shiftHours: 12, intervalDays: 3 },
  { name: '24×72', shiftHours: 24, intervalDays: 4 },
] as const;

/** Weekdays are 0 for Sunday through 6 for Saturday. An `ordinal` of -1 is the month's last. */
export type RecurrenceRule =
  | { kind: 'weekly'; weekdays: number[]; intervalWeeks: number }
  | { kind: 'everyNDays'; intervalDays: number }
  | { kind: 'nthWeekday'; weekday: number; ordinal: number };

export interface RecurrenceInput {
  rule: RecurrenceRule;
  /** The last date on which an occurrence may start. */
  untilDate: LocalDate;
}

export interface Recurrence extends RecurrenceInput {
  id: string;
}

export type RecurrenceScope = 'single' | 'following';

/** Returns the last date of the period of `monthCount` months that begins on `fromDate`. */
export function getUntilDate(fromDate: LocalDate, monthCount: number): LocalDate {
  const month = addMonthsToMonth(getMonthOfDate(fromDate), monthCount);
  return addDaysToDate(getDateInMonth(month, Number(fromDate.slice(8))), -1);
}

/** Returns the preset month count that lasts from `fromDate` through `untilDate`, if any. */
export function findDurationPreset(fromDate: LocalDate, untilDate: LocalDate): number | undefined {
  return RECURRENCE_MONTH_PRESETS.find((count) => getUntilDate(fromDate, count) === untilDate);
}

/** Returns the rule of `kind` that has an occurrence on `date`. */
export function createRule(kind: RecurrenceRule['kind'], date: LocalDate): RecurrenceRule {
  const weekday = getWeekday(date);
  if (kind === 'weekly') return { kind, weekdays: [weekday], intervalWeeks: 1 };
  if (kind === 'everyNDays') return { kind, intervalDays: 2 };
  const ordinal = Math.ceil(Number(date.slice(8)) / 7);
  return { kind, weekday, ordinal: ordinal === 5 ? -1 : ordinal };
}

/** Returns `rule` with its occurrence on `fromDate` moved to `toDate`. */
export function moveRule(
  rule: RecurrenceRule,
  fromDate: LocalDate,
  toDate: LocalDate
): RecurrenceRule {
  if (fromDate === toDate || rule.kind === 'everyNDays') return rule;
  if (rule.kind === 'nthWeekday') return createRule(rule.kind, toDate);
  const [fromWeekday, toWeekday] = [getWeekday(fromDate), getWeekday(toDate)];
  if (rule.weekdays.includes(toWeekday)) return rule;
  const weekdays = rule.weekdays.map((weekday) => (weekday === fromWeekday ? toWeekday : weekday));
  return { ...rule, weekdays: weekdays.sort() };
}

function listDates(fromDate: LocalDate, untilDate: LocalDate, intervalDays: number): LocalDate[] {
  const dateCount = Math.floor(countDaysBetween(fromDate, untilDate) / intervalDays) + 1;
  return Array.from({ length: dateCount }, (_, index) =>
    addDaysToDate(fromDate, index * intervalDays)
  );
}

function countDaysToWeekday(date: LocalDate, weekday: number): number {
  return (weekday - getWeekday(date) + 7) % 7;
}

function getNthWeekday(month: Month, weekday: number, ordinal: number): LocalDate {
  const weekStart =
    ordinal === -1
      ? addDaysToDate(getDateInMonth(month, 31), -6)
      : getDateInMonth(month, ordinal * 7 - 6);
  return addDaysToDate(weekStart, countDaysToWeekday(weekStart, weekday));
}

function listCandidateDates({ rule, untilDate }: RecurrenceInput, fromDate: LocalDate) {
  if (rule.kind === 'everyNDays') return listDates(fromDate, untilDate, rule.intervalDays);
  if (rule.kind === 'nthWeekday') {
    return listMonths(getMonthOfDate(fromDate), getMonthOfDate(untilDate)).map((month) =>
      getNthWeekday(month, rule.weekday, rule.ordinal)
    );
  }
  // Weeks start on Sunday and are counted from the week of the first occurrence.
  const dayCounts = rule.weekdays.map((weekday) => countDaysToWeekday(fromDate, weekday));
  const firstDate = addDaysToDate(fromDate, Math.min(...dayCounts));
  const firstSunday = addDaysToDate(firstDate, -getWeekday(firstDate));
  return rule.weekdays.flatMap((weekday) =>
    listDates(addDaysToDate(firstSunday, weekday), untilDate, rule.intervalWeeks * 7)
  );
}

/** Returns the start dates of the occurrences from `fromDate` on, in ascending order. */
export function listOccurrenceDates(recurrence: RecurrenceInput, fromDate: LocalDate): LocalDate[] {
  return listCandidateDates(recurrence, fromDate)
    .filter((date) => fromDate <= date && date <= recurrence.untilDate)
    .sort();
}

/** Returns `rule` with every occurrence `dayCount` days later than from `firstDate`. */
export function delayRule(rule: RecurrenceRule, firstDate: LocalDate, dayCount: number) {
  if (rule.kind !== 'weekly') return moveRule(rule, firstDate, addDaysToDate(firstDate, dayCount));
  return { ...rule, weekdays: rule.weekdays.map((weekday) => (weekday + dayCount) % 7).sort() };
}

export function isSameRule(left: RecurrenceRule, right: RecurrenceRule): boolean {
  const serialize = (rule: RecurrenceRule) => JSON.stringify(rule, Object.keys(rule).sort());
  return serialize(left) === serialize(right);
}
