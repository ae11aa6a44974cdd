import { desc, eq, inArray, max, sql } from 'drizzle-orm';

import { type Procedure, procedures, shifts } from '~/database/schema';
import type { AppDatabase } from '~/database/types';

const insertionOrder = sql`${procedures}.rowid`;

export function listShiftProcedures(database: AppDatabase, shiftId: string): Procedure[] {
  return database
    .select()
    .from(procedures)
    .where(eq(procedures.shiftId, shiftId))
    .orderBy(insertionOrder)
    .all();
}

/** Returns each distinct name with its latest category, most recently entered first. */
export function listProcedureHistory(database: AppDatabase) {
  // SQLite takes a group's bare columns from the row that holds its max().
  const latestRowId = max(insertionOrder);
  return database
    .select({ name: procedures.name, category: procedures.category, latestRowId })
    .from(procedures)
    .groupBy(procedures.name)
    .orderBy(desc(latestRowId))
    .all()
    .map(({ name, category }) => ({ name, category }));
}

/** Sets the date of the shifts' procedures to their shift's start date. */
export function updateProcedureDates(database: AppDatabase, shiftIds: string[]): void {
  const startDate = database
    .select({ startDate: shifts.startDate })
    .from(shifts)
    .where(eq(shifts.id, procedures.shiftId));
  database
    .update(procedures)
    .set({ date: sql`${startDate}` })
    .where(inArray(procedures.shiftId, shiftIds))
    .run();
}
