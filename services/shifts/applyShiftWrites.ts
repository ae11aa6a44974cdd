import { inArray } from 'drizzle-orm';

import { findRecurrence } from '~/database/queries/recurrences';
import { deleteShifts } from '~/database/queries/shifts';
import { captureShifts, restoreShifts } from '~/database/queries/shiftSnapshot';
import { recurrences } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import { upsertRows } from '~/database/upsertRows';
import type { Undo } from '~/services/databaseContext';
import { writeShiftsWithUndo } from '~/services/detection/shiftWrites';
import type { ShiftWrites } from '~/services/shifts/shiftPlan';

export function applyShiftWrites(database: AppDatabase, writes: ShiftWrites): Undo {
  const deletedSnapshot = captureShifts(database, writes.deletedIds);
  const previousRecurrences = writes.recurrences.flatMap(
    ({ id }) => findRecurrence(database, id) ?? []
  );
  const createdRecurrenceIds = writes.recurrences
    .map(({ id }) => id)
    .filter((id) => !previousRecurrences.some((previous) => previous.id === id));

  upsertRows(database, recurrences, writes.recurrences);
  deleteShifts(database, writes.deletedIds);
  const undoSavedShifts = writeShiftsWithUndo(database, writes);

  return (context) => {
    undoSavedShifts(context);
    restoreShifts(context.database, deletedSnapshot);
    upsertRows(context.database, recurrences, previousRecurrences);
    context.database.delete(recurrences).where(inArray(recurrences.id, createdRecurrenceIds)).run();
  };
}
