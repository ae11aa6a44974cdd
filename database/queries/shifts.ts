import { and, between, eq, gt, inArray, isNull, sql } from 'drizzle-orm';

import { prepareOnce } from '~/database/prepareOnce';
import { listWorkplaces } from '~/database/queries/workplaces';
import { shifts, workplaces } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import { upsertRows } from '~/database/upsertRows';
import { HOUR_MS, type Instant, type LocalDate } from '~/domain/dates';
import { MAX_SHIFT_HOURS } from '~/domain/limits';
import { priceShift } from '~/domain/shifts/pricing';
import type { Shift, ShiftData } from '~/domain/shifts/shift';

export function findShift(database: AppDatabase, id: string): Shift | undefined {
  return database.select().from(shifts).where(eq(shifts.id, id)).get();
}

export function getShift(database: AppDatabase, id: string): Shift {
  const shift = findShift(database, id);
  if (!shift) throw new Error(`no shift has id ${id}`);
  return shift;
}

const getShiftsQuery = prepareOnce((database) =>
  database
    .select()
    .from(shifts)
    .where(between(shifts.startDate, sql.placeholder('fromDate'), sql.placeholder('toDate')))
    .orderBy(shifts.startDate, shifts.start)
    .prepare()
);

/** Returns the shifts that start from `fromDate` through `toDate`, earliest first. */
export function listShifts(database: AppDatabase, fromDate: LocalDate, toDate: LocalDate): Shift[] {
  return getShiftsQuery(database).all({ fromDate, toDate });
}

export function listOpenShifts(database: AppDatabase): Shift[] {
  return database
    .select()
    .from(shifts)
    .where(eq(shifts.status, 'open'))
    .orderBy(shifts.start)
    .all();
}

/** Returns the earliest planned shift at an active workplace that has not ended by `now`. */
export function findNextPlannedShift(database: AppDatabase, now: Instant): Shift | undefined {
  return database
    .select()
    .from(shifts)
    .innerJoin(workplaces, eq(workplaces.id, shifts.workplaceId))
    .where(
      and(
        eq(shifts.status, 'planned'),
        gt(shifts.start, now - MAX_SHIFT_HOURS * HOUR_MS),
        gt(shifts.end, now),
        isNull(shifts.transferredTo),
        eq(workplaces.archived, false)
      )
    )
    .orderBy(shifts.start)
    .limit(1)
    .get()?.shifts;
}

/** The only way to insert or update shifts: it recalculates their derived fields. */
export function saveShifts(database: AppDatabase, shiftsData: readonly ShiftData[]): Shift[] {
  const workplaceById = new Map(listWorkplaces(database).map((row) => [row.id, row]));
  const rows = shiftsData.map((shift) => {
    const workplace = workplaceById.get(shift.workplaceId);
    if (!workplace) throw new Error(`no workplace has id ${shift.workplaceId}`);
    const { startDate, countedMinutes, amountCents } = priceShift(shift, workplace);
    return { ...shift, startDate, countedMinutes, amountCents };
  });
  upsertRows(database, shifts, rows);
  return rows;
}

export function listWorkplaceShifts(database: AppDatabase, workplaceId: string): Shift[] {
  return database.select().from(shifts).where(eq(shifts.workplaceId, workplaceId)).all();
}

/** Recalculates the derived fields after a change to the workplace's terms. */
export function repriceShifts(database: AppDatabase, workplaceId: string): void {
  saveShifts(database, listWorkplaceShifts(database, workplaceId));
}

/** Also deletes the shifts' procedures and unlinks their payments. */
export function deleteShifts(database: AppDatabase, ids: readonly string[]): void {
  database.delete(shifts).where(inArray(shifts.id, ids)).run();
}
