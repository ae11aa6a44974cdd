import { saveShifts } from '~/database/queries/shifts';
import { recurrences } from '~/database/schema';
import { SAMPLE_TIME_ZONE } from '~/dev/sampleData/sampleWorkplaces';
import type { SampleWorkplace, WeeklySchedule } from '~/dev/sampleData/sampleWorkplaces';
import type { NextInteger } from '~/dev/sampleData/seededRandom';
import { addDaysToDate, countDaysBetween, getWeekday, HOUR_MS, MINUTE_MS } from '~/domain/dates';
import type { LocalDate, LocalTime } from '~/domain/dates';
import { createShiftData, type Shift, type ShiftData } from '~/domain/shifts/shift';
import { toInstant } from '~/domain/timeZones';
import type { DatabaseContext } from '~/services/databaseContext';

/** A 12 h shift whose ID is `<workplaceId>-<date>`. */
export function createPlannedShift(
  workplaceId: string,
  date: LocalDate,
  time: LocalTime
): ShiftData & { end: number } {
  const start = toInstant({ date, time }, SAMPLE_TIME_ZONE);
  const end = start + 12 * HOUR_MS;
  const id = `${workplaceId}-${date}`;
  const shift = createShiftData({
    id,
    workplaceId,
    source: 'planned',
    status: 'planned',
    start,
    end,
  });
  return { ...shift, end };
}

/** Closes `shift` as detection would, a few minutes outside its planned times. */
export function markWorked(
  shift: ShiftData & { end: number },
  nextInteger: NextInteger
): ShiftData {
  return {
    ...shift,
    source: 'geofence',
    status: 'closed',
    start: shift.start - nextInteger(5) * MINUTE_MS,
    end: shift.end + nextInteger(5) * MINUTE_MS,
  };
}

function listScheduleDates(schedule: WeeklySchedule, fromDate: LocalDate, toDate: LocalDate) {
  const dates = [];
  for (let dayIndex = 0; dayIndex <= countDaysBetween(fromDate, toDate); dayIndex++) {
    const date = addDaysToDate(fromDate, dayIndex);
    const isScheduledWeek = Math.floor(dayIndex / 7) % schedule.intervalWeeks === 0;
    if (isScheduledWeek && schedule.weekdays.includes(getWeekday(date))) {
      dates.push(date);
    }
  }
  return dates;
}

/** Inserts one series per schedule. Occurrences that have ended are worked. */
export function insertScheduledShifts(
  { database, now }: DatabaseContext,
  workplace: SampleWorkplace,
  { fromDate, toDate }: { fromDate: LocalDate; toDate: LocalDate },
  nextInteger: NextInteger
): Shift[] {
  return workplace.schedules.flatMap((schedule, index) => {
    const { startTime, ...rule } = schedule;
    const seriesId = `${workplace.id}-series-${index}`;
    database
      .insert(recurrences)
      .values({ id: seriesId, rule: { kind: 'weekly', ...rule }, untilDate: toDate })
      .run();

    const shifts = listScheduleDates(schedule, fromDate, toDate)
      .map((date) => ({ ...createPlannedShift(workplace.id, date, startTime), seriesId }))
      .map((shift) => (shift.end + 5 * MINUTE_MS < now ? markWorked(shift, nextInteger) : shift));
    return saveShifts(database, shifts);
  });
}
