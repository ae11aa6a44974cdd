import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';

import { procedures, shifts, workplaces } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { DateRange } from '~/domain/procedures/portfolio';

function isInRange({ fromDate, toDate }: DateRange) {
  return and(
    fromDate === null ? undefined : gte(procedures.date, fromDate),
    toDate === null ? undefined : lte(procedures.date, toDate)
  );
}

/** Returns one row for each exact spelling and category. */
export function sumProcedureQuantities(database: AppDatabase, range: DateRange) {
  const { name, category } = procedures;
  return database
    .select({ name, category, quantity: sql<number>`sum(${procedures.quantity})` })
    .from(procedures)
    .where(isInRange(range))
    .groupBy(name, category)
    .all();
}

/** Returns the procedures with their workplaces, latest first. */
export function listProcedureEntries(database: AppDatabase, range: DateRange) {
  const { id, shiftId, date, name, category, quantity, notes } = procedures;
  const workplaceFields = { workplaceId: workplaces.id, workplaceName: workplaces.name };
  return database
    .select({ id, shiftId, date, name, category, quantity, notes, ...workplaceFields })
    .from(procedures)
    .innerJoin(shifts, eq(shifts.id, shiftId))
    .innerJoin(workplaces, eq(workplaces.id, shifts.workplaceId))
    .where(isInRange(range))
    .orderBy(desc(date), desc(shifts.start))
    .all();
}

export type ProcedureEntry = ReturnType<typeof listProcedureEntries>[number];
