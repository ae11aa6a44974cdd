import { and, eq, gte } from 'drizzle-orm';

import { recurrences, shifts } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { Recurrence } from '~/domain/shifts/recurrence';
import type { Shift } from '~/domain/shifts/shift';

export function findRecurrence(database: AppDatabase, id: string | null): Recurrence | undefined {
  if (id === null) return undefined;
  return database.select().from(recurrences).where(eq(recurrences.id, id)).get();
}

/** Returns `shift` and the later shifts of its series at the same workplace, earliest first. */
export function listFollowingShifts(database: AppDatabase, shift: Shift): Shift[] {
  if (shift.seriesId === null) return [shift];
  return database
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.seriesId, shift.seriesId),
        eq(shifts.workplaceId, shift.workplaceId),
        gte(shifts.start, shift.start)
      )
    )
    .orderBy(shifts.start)
    .all();
}
