import { addDaysToDate, countDaysBetween, type LocalDate, type LocalTime } from '~/domain/dates';

/** A shift's local times as the form edits them. An open shift has no end. */
export interface Schedule {
  date: LocalDate;
  startTime: LocalTime;
  endDate: LocalDate | null;
  endTime: LocalTime | null;
}

export type ScheduleChanges = Partial<Omit<Schedule, 'endDate'>>;

export const TIME_PRESETS = [
  { key: 'day', startTime: '07:00', endTime: '19:00' },
  { key: 'night', startTime: '19:00', endTime: '07:00' },
  { key: 'morning', startTime: '07:00', endTime: '13:00' },
  { key: 'afternoon', startTime: '13:00', endTime: '19:00' },
  { key: 'fullDay', startTime: '07:00', endTime: '07:00' },
] as const;

/** An end at or before the start is on the next day. */
export function createSchedule(
  date: LocalDate,
  { startTime, endTime }: Pick<Schedule, 'startTime' | 'endTime'>
): Schedule {
  const endDate = endTime === null ? null : addDaysToDate(date, endTime <= startTime ? 1 : 0);
  return { date, startTime, endDate, endTime };
}

export function getEndDayOffset({ date, endDate }: Pick<Schedule, 'date' | 'endDate'>): number {
  return endDate === null ? 0 : countDaysBetween(date, endDate);
}

/** Moves the end date with the start date. A multi-day shift keeps its day count when a time changes. */
export function updateSchedule(schedule: Schedule, changes: ScheduleChanges): Schedule {
  const { date, startTime, endTime } = { ...schedule, ...changes };
  const dayOffset = getEndDayOffset(schedule);
  const isMultiDay = dayOffset > getEndDayOffset(createSchedule(schedule.date, schedule));
  return isMultiDay
    ? { date, startTime, endTime, endDate: addDaysToDate(date, dayOffset) }
    : createSchedule(date, { startTime, endTime });
}

/** `hourCount` is at most 24. */
export function setScheduleHours({ date, startTime }: Schedule, hourCount: number): Schedule {
  const endHour = (Number(startTime.slice(0, 2)) + hourCount) % 24;
  const endTime = String(endHour).padStart(2, '0') + startTime.slice(2);
  return createSchedule(date, { startTime, endTime });
}
