import { listShifts } from '~/database/queries/shifts';
import { getMonthOfDate, type LocalDate, type Month } from '~/domain/dates';
import { findHoliday, type Holiday } from '~/domain/holidays';
import { getShiftPeriod, listWeeks, type ShiftPeriod } from '~/domain/shifts/calendarGrid';
import type { Shift } from '~/domain/shifts/shift';
import { getShiftState, type ShiftState } from '~/domain/shifts/shiftState';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import type { DatabaseContext } from '~/services/databaseContext';
import { listBalances } from '~/services/ledger';

interface CalendarEntry {
  shift: Shift;
  workplace: WorkplaceWithTerms;
  period: ShiftPeriod;
  state: ShiftState;
}

export interface CalendarDay {
  date: LocalDate;
  isToday: boolean;
  holiday: Holiday | undefined;
  entries: CalendarEntry[];
}

/** A null `workplaceId` selects every workplace. Days of the adjacent months are null. */
export function readCalendarMonth(
  context: DatabaseContext,
  month: Month,
  workplaceId: string | null
) {
  const balances = listBalances(context, month).filter(
    ({ workplace }) => workplaceId === null || workplace.id === workplaceId
  );
  const workplaceById = new Map(balances.map(({ workplace }) => [workplace.id, workplace]));
  const entries = listShifts(context.database, `${month}-01`, `${month}-31`).flatMap((shift) => {
    const workplace = workplaceById.get(shift.workplaceId);
    if (!workplace) return [];
    const period = getShiftPeriod(shift, workplace.timeZone);
    return { shift, workplace, period, state: getShiftState(shift) };
  });

  const createDay = (date: LocalDate): CalendarDay => ({
    date,
    isToday: date === context.today,
    holiday: findHoliday(date),
    entries: entries.filter(({ shift }) => shift.startDate === date),
  });
  const weeks = listWeeks(month).map((dates) =>
    dates.map((date) => (getMonthOfDate(date) === month ? createDay(date) : null))
  );
  return { weeks, balances, shiftCount: entries.length };
}
