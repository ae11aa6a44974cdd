import { getShift } from '~/database/queries/shifts';
import { getWorkplace } from '~/database/queries/workplaces';
import { splitIntoWindows } from '~/domain/detection/split';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { writeShiftsWithUndo } from '~/services/detection/shiftWrites';

/** Splits a planned or closed shift. Its procedures and linked payment stay on the first part. */
export function splitShift({ database, createId }: DatabaseContext, shiftId: string): Undo {
  const shift = getShift(database, shiftId);
  const parts = splitIntoWindows(shift, getWorkplace(database, shift.workplaceId), createId);
  return writeShiftsWithUndo(database, { savedShifts: parts });
}
