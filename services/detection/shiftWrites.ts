import { moveAttachments, unlinkPayments } from '~/database/queries/shiftAttachments';
import { captureShifts, restoreShifts } from '~/database/queries/shiftSnapshot';
import { deleteShifts, saveShifts } from '~/database/queries/shifts';
import type { AppDatabase } from '~/database/types';
import type { DetectionChange } from '~/domain/detection/detectionState';
import type { Undo } from '~/services/databaseContext';

type ShiftWrites = Pick<DetectionChange, 'savedShifts' | 'removal'>;

export function writeShifts(database: AppDatabase, { savedShifts, removal }: ShiftWrites): void {
  if (removal) {
    if (removal.successorId) moveAttachments(database, removal.shiftId, removal.successorId);
    deleteShifts(database, [removal.shiftId]);
  }
  saveShifts(database, savedShifts);
}

export function writeShiftsWithUndo(database: AppDatabase, writes: ShiftWrites): Undo {
  const savedIds = writes.savedShifts.map((shift) => shift.id);
  const removedIds = writes.removal ? [writes.removal.shiftId] : [];
  const snapshot = captureShifts(database, [...savedIds, ...removedIds]);
  writeShifts(database, writes);

  return (context) => {
    // restoreShifts relinks only unlinked payments, and a merge may have moved one.
    const paymentIds = snapshot.linkedPayments.map((payment) => payment.id);
    unlinkPayments(context.database, paymentIds);
    restoreShifts(context.database, snapshot);
  };
}
