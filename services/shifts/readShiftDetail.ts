import { findRecurrence } from '~/database/queries/recurrences';
import { findShift, listOpenShifts } from '~/database/queries/shifts';
import { getWorkplace } from '~/database/queries/workplaces';
import { isInMatchWindow } from '~/domain/detection/plannedShifts';
import { getReviewKind } from '~/domain/detection/reviewCases';
import type { DatabaseContext } from '~/services/databaseContext';
import { listLaterOccurrences } from '~/services/shifts/deleteShift';
import { hasDuplicate } from '~/services/shifts/shiftPlan';

export type ShiftDetail = NonNullable<ReturnType<typeof readShiftDetail>>;

export function readShiftDetail(context: DatabaseContext, shiftId: string) {
  const { database, now } = context;
  const shift = findShift(database, shiftId);
  if (!shift) return undefined;
  const isTransferred = shift.transferredTo !== null;
  const isPlanned = shift.status === 'planned';
  return {
    shift,
    workplace: getWorkplace(database, shift.workplaceId),
    recurrence: findRecurrence(database, shift.seriesId),
    laterOccurrenceCount: isPlanned ? listLaterOccurrences(database, shift).length : 0,
    reviewKind: getReviewKind(shift, listOpenShifts(database), now),
    canStartNow: isPlanned && isInMatchWindow(shift, now) && !isTransferred,
    hasDuplicate: hasDuplicate(context, shift),
  };
}
