import { repriceShifts } from '~/database/queries/shifts';
import { payTerms } from '~/database/schema';
import { upsertRows } from '~/database/upsertRows';
import type { ProcedureInput } from '~/domain/procedures/procedure';
import { lacksContractHours } from '~/domain/shifts/contractHours';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { applyShiftWrites } from '~/services/shifts/applyShiftWrites';
import { planShift, resolveRequest } from '~/services/shifts/planShift';
import { addProcedure } from '~/services/shifts/procedures';
import type { ShiftRequest } from '~/services/shifts/shiftPlan';
import { getEditableWorkplace } from '~/services/workplaces/guards';

/**
 * Creates or edits a shift or a series. Throws for a request whose preview has an error. Undo keeps
 * the contracted hours, which belong to the workplace.
 */
export function saveShift(
  context: DatabaseContext,
  request: ShiftRequest,
  procedures: readonly ProcedureInput[] = []
): Undo {
  const { database } = context;
  const edit = resolveRequest(context, request);
  const { storedShift, input, workplace } = edit;
  getEditableWorkplace(database, workplace.id);
  if (storedShift) getEditableWorkplace(database, storedShift.workplaceId);
  if (input.kind === 'extra' && lacksContractHours(workplace.terms, input.start.date)) {
    throw new Error('request.contractHoursMonth is required for an extra shift under monthly pay');
  }
  const plan = planShift(context, edit);
  if (plan.error) throw new Error(`request is invalid: ${plan.error}`);

  if (request.contractHoursMonth) {
    upsertRows(database, payTerms, workplace.terms);
    repriceShifts(database, workplace.id);
  }
  const undo = applyShiftWrites(database, plan);
  const firstId = plan.savedShifts[0]?.id ?? edit.shift.id;
  procedures.forEach((procedure) => addProcedure(context, firstId, procedure));
  return undo;
}
