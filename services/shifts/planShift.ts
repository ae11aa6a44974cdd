import { getShift } from '~/database/queries/shifts';
import { getWorkplace } from '~/database/queries/workplaces';
import { applySetEnd } from '~/domain/detection/departure';
import { getSplitCount, splitIntoWindows } from '~/domain/detection/split';
import { fillContractHours } from '~/domain/shifts/contractHours';
import {
  applyShiftInput,
  createShiftFromInput,
  findTimeError,
  toShiftInput,
} from '~/domain/shifts/shiftInput';
import type { DatabaseContext } from '~/services/databaseContext';
import { readDetectionState } from '~/services/detection/readDetectionState';
import { planSeries } from '~/services/shifts/planSeries';
import {
  EMPTY_PLAN,
  readConflicts,
  type ShiftEdit,
  type ShiftPlan,
  type ShiftRequest,
  type ShiftWrites,
} from '~/services/shifts/shiftPlan';

function readInput({ database }: DatabaseContext, request: ShiftRequest) {
  if (request.shiftId === null) return { storedShift: undefined, input: request.input };
  const storedShift = getShift(database, request.shiftId);
  const { timeZone } = getWorkplace(database, storedShift.workplaceId);
  return { storedShift, input: { ...toShiftInput(storedShift, timeZone), ...request.input } };
}

export function resolveRequest(context: DatabaseContext, request: ShiftRequest): ShiftEdit {
  const { storedShift, input } = readInput(context, request);
  const workplace = getWorkplace(context.database, input.workplaceId);
  const hours = request.contractHoursMonth ?? null;
  return {
    request,
    storedShift,
    input,
    shift: storedShift
      ? applyShiftInput(storedShift, input, workplace.timeZone, context.now)
      : createShiftFromInput(context.createId(), input, workplace.timeZone, context.now),
    workplace: { ...workplace, terms: fillContractHours(workplace.terms, input.start.date, hours) },
    isRescheduled: ['workplaceId', 'start', 'end'].some((key) => key in request.input),
  };
}

/** An open shift that is given an end takes the planned shifts that it covers, as on any close. */
function listWrites(
  context: DatabaseContext,
  { request, storedShift, shift, workplace }: ShiftEdit
): Pick<ShiftWrites, 'savedShifts' | 'removal'> {
  if (storedShift?.status === 'open' && shift.end !== null) {
    const state = { ...readDetectionState(context, workplace), openShift: shift };
    const { savedShifts = [shift], removal } = applySetEnd(state, shift.end) ?? {};
    return { savedShifts, removal };
  }
  const isChanged = Object.keys(request.input).length > 0;
  const isDetached = shift.detachedFromSeries || (isChanged && shift.seriesId !== null);
  return { savedShifts: [{ ...shift, detachedFromSeries: isDetached }] };
}

function planSingleShift(context: DatabaseContext, edit: ShiftEdit): ShiftPlan {
  const { request, shift, workplace, isRescheduled } = edit;
  const { savedShifts, removal } = listWrites(context, edit);
  const checkedShifts = isRescheduled && shift.transferredTo === null ? savedShifts : [];
  const { overlaps, duplicates } = readConflicts(context, checkedShifts, [shift, ...savedShifts]);
  const splitCount = savedShifts.length === 1 ? getSplitCount(shift, workplace) : 1;
  return {
    ...EMPTY_PLAN,
    error: duplicates.length > 0 ? 'duplicate' : null,
    savedShifts:
      request.shouldSplit && splitCount > 1
        ? savedShifts.flatMap((part) => splitIntoWindows(part, workplace, context.createId))
        : savedShifts,
    removal,
    overlaps,
    duplicates,
    splitCount,
  };
}

/** Returns what saving `edit` would write, without writing it. */
export function planShift(context: DatabaseContext, edit: ShiftEdit): ShiftPlan {
  const { request, storedShift, shift, isRescheduled } = edit;
  const timeError = isRescheduled ? findTimeError(shift, context.now) : null;
  if (timeError) return { ...EMPTY_PLAN, error: timeError };
  const canRepeat = storedShift === undefined || storedShift.status === 'planned';
  return request.recurrence && canRepeat
    ? planSeries(context, edit, request.recurrence)
    : planSingleShift(context, edit);
}
