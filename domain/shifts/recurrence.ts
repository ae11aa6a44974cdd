import type { LocalDate } from '~/domain/dates';

/** Weekdays are 0 for Sunday through 6 for Saturday. An `ordinal` of -1 is the month's last. */
export type RecurrenceRule =
  | { kind: 'weekly'; weekdays: number[]; intervalWeeks: number }
  | { kind: 'everyNDays'; intervalDays: number }
  | { kind: 'nthWeekday'; weekday: number; ordinal: number };

export interface Recurrence {
  id: string;
  rule: RecurrenceRule;
  untilDate: LocalDate;
}
