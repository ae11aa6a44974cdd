import type { ShiftData } from '~/domain/shifts/shift';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { writeShiftsWithUndo } from '~/services/detection/shiftWrites';
import { getEditableShift } from '~/services/shifts/getEditableShift';
import { readConflicts } from '~/services/shifts/shiftPlan';

export function transferShift(
  { database }: DatabaseContext,
  shiftId: string,
  colleagueName: string
): Undo {
  const shift = getEditableShift(database, shiftId);
  if (shift.status === 'open')
    throw new Error(`shift ${shiftId} is open and cannot be transferred`);
  const changes = { transferredTo: colleagueName, detachedFromSeries: shift.seriesId !== null };
  return writeShiftsWithUndo(database, { savedShifts: [{ ...shift, ...changes }] });
}

/** False when the same shift was recorded again after the transfer. */
export function canRevertTransfer(context: DatabaseContext, shift: ShiftData): boolean {
  return readConflicts(context, [shift], [shift]).duplicates.length === 0;
}

export function revertTransfer(context: DatabaseContext, shiftId: string): Undo {
  const shift = getEditableShift(context.database, shiftId);
  if (!canRevertTransfer(context, shift)) throw new Error(`shift ${shiftId} has a duplicate`);
  return writeShiftsWithUndo(context.database, {
    savedShifts: [{ ...shift, transferredTo: null }],
  });
}
