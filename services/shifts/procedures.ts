import { eq } from 'drizzle-orm';

import { listShiftProcedures } from '~/database/queries/procedures';
import { findShift, saveShifts } from '~/database/queries/shifts';
import { type Procedure, procedures } from '~/database/schema';
import { upsertRows } from '~/database/upsertRows';
import { findMatchingProcedure, type ProcedureInput } from '~/domain/procedures/procedure';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { getEditableShift } from '~/services/shifts/getEditableShift';

/** Also marks the shift as edited, so that neither detection nor a series edit discards it. */
export function saveProcedure(
  { database }: DatabaseContext,
  procedure: Omit<Procedure, 'date'>
): void {
  const shift = getEditableShift(database, procedure.shiftId);
  const isPlanned = shift.status === 'planned';
  const flags = isPlanned
    ? { detachedFromSeries: shift.seriesId !== null }
    : { editedByUser: true };
  saveShifts(database, [{ ...shift, ...flags }]);
  upsertRows(database, procedures, [{ ...procedure, date: shift.startDate }]);
}

function removeProcedure({ database }: DatabaseContext, id: string): void {
  database.delete(procedures).where(eq(procedures.id, id)).run();
}

function restoreProcedure(context: DatabaseContext, procedure: Procedure): void {
  if (findShift(context.database, procedure.shiftId)) saveProcedure(context, procedure);
}

/** A procedure that the shift already has adds to that entry's quantity. */
export function addProcedure(
  context: DatabaseContext,
  shiftId: string,
  input: ProcedureInput
): Undo {
  const match = findMatchingProcedure(listShiftProcedures(context.database, shiftId), input);
  if (match) {
    saveProcedure(context, { ...match, quantity: match.quantity + input.quantity });
    return (undoContext) => restoreProcedure(undoContext, match);
  }
  const id = context.createId();
  saveProcedure(context, { ...input, id, shiftId });
  return (undoContext) => removeProcedure(undoContext, id);
}

export function deleteProcedure(context: DatabaseContext, procedure: Procedure): Undo {
  getEditableShift(context.database, procedure.shiftId);
  removeProcedure(context, procedure.id);
  return (undoContext) => restoreProcedure(undoContext, procedure);
}
