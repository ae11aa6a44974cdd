import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { writeShiftsWithUndo } from '~/services/detection/shiftWrites';
import { getEditableShift } from '~/services/shifts/getEditableShift';
import { hasDuplicate } from '~/services/shifts/shiftPlan';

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

export function revertTransfer(context: DatabaseContext, shiftId: string): Undo {
  const shift = getEditableShift(context.database, shiftId);
  if (hasDuplicate(context, shift)) throw new Error(`shift ${shiftId} has a duplicate`);
  return writeShiftsWithUndo(context.database, {
    savedShifts: [{ ...shift, transferredTo: null }],
  });
}
