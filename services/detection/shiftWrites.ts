import { inArray } from 'drizzle-orm';

import { moveLinkedPayment } from '~/database/queries/payments';
import { updateProcedureDates } from '~/database/queries/procedures';
import { listPaidShiftIds, moveAttachments } from '~/database/queries/shiftAttachments';
import { deleteShifts, saveShifts } from '~/database/queries/shifts';
import { captureShifts, restoreShifts } from '~/database/queries/shiftSnapshot';
import { payments, shifts } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import { upsertRows } from '~/database/upsertRows';
import type { DetectionChange } from '~/domain/detection/detectionState';
import { StaleUndoError, type Undo } from '~/services/databaseContext';

type ShiftChange = Pick<DetectionChange, 'savedShifts' | 'removal'>;

/** A shift's procedures and linked payment follow it to its successor, date and workplace. */
export function writeShifts(database: AppDatabase, { savedShifts, removal }: ShiftChange): void {
  if (removal) {
    if (removal.successorId) moveAttachments(database, removal.shiftId, removal.successorId);
    deleteShifts(database, [removal.shiftId]);
  }
  const rows = saveShifts(database, savedShifts);
  const savedIds = rows.map((shift) => shift.id);
  updateProcedureDates(database, savedIds);
  const paidIds = listPaidShiftIds(database, savedIds);
  for (const shift of rows.filter(({ id }) => paidIds.includes(id))) {
    moveLinkedPayment(database, shift);
  }
}

function serializeTimes(database: AppDatabase, shiftIds: string[]): string {
  const { id, status, start, end } = shifts;
  const query = database.select({ id, status, start, end }).from(shifts);
  return JSON.stringify(query.where(inArray(id, shiftIds)).orderBy(id).all());
}

/** The undo throws `StaleUndoError` once a geofence event has opened or closed a saved shift. */
export function writeShiftsWithUndo(database: AppDatabase, writes: ShiftChange): Undo {
  const savedIds = writes.savedShifts.map((shift) => shift.id);
  const removedIds = writes.removal ? [writes.removal.shiftId] : [];
  const snapshot = captureShifts(database, [...savedIds, ...removedIds]);
  writeShifts(database, writes);
  const writtenTimes = serializeTimes(database, savedIds);

  return (context) => {
    if (serializeTimes(context.database, savedIds) !== writtenTimes) {
      throw new StaleUndoError('the status or times of a saved shift changed after the write');
    }
    restoreShifts(context.database, snapshot);
    upsertRows(context.database, payments, snapshot.linkedPayments);
  };
}
