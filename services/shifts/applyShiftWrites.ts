import { inArray } from 'drizzle-orm';

import { moveLinkedPayment } from '~/database/queries/payments';
import { updateProcedureDates } from '~/database/queries/procedures';
import { findRecurrence } from '~/database/queries/recurrences';
import { captureShifts, restoreShifts } from '~/database/queries/shiftSnapshot';
import { deleteShifts, findShift } from '~/database/queries/shifts';
import { payments, recurrences } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import { upsertRows } from '~/database/upsertRows';
import type { Undo } from '~/services/databaseContext';
import { writeShifts } from '~/services/detection/shiftWrites';
import type { ShiftWrites } from '~/services/shifts/shiftPlan';

/** A shift's procedures and linked payment follow it to its new date or workplace. */
export function applyShiftWrites(database: AppDatabase, writes: ShiftWrites): Undo {
  const snapshot = captureShifts(database, [
    ...writes.savedShifts.map(({ id }) => id),
    ...writes.deletedIds,
    ...(writes.removal ? [writes.removal.shiftId] : []),
  ]);
  const previousRecurrences = writes.recurrences.flatMap(
    ({ id }) => findRecurrence(database, id) ?? []
  );
  const createdRecurrenceIds = writes.recurrences
    .map(({ id }) => id)
    .filter((id) => !previousRecurrences.some((previous) => previous.id === id));

  upsertRows(database, recurrences, writes.recurrences);
  deleteShifts(database, writes.deletedIds);
  writeShifts(database, writes);
  updateProcedureDates(database, snapshot.shiftIds);
  for (const { shiftId } of snapshot.linkedPayments) {
    const shift = shiftId && findShift(database, shiftId);
    if (shift) moveLinkedPayment(database, shift);
  }

  return ({ database }) => {
    restoreShifts(database, snapshot);
    upsertRows(database, payments, snapshot.linkedPayments);
    upsertRows(database, recurrences, previousRecurrences);
    database.delete(recurrences).where(inArray(recurrences.id, createdRecurrenceIds)).run();
  };
}
