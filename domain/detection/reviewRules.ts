import type { DetectionState } from '~/domain/detection/detectionState';
import type { ReviewReason } from '~/domain/detection/reviewReason';
import {
  type BoundedShift,
  findOverlappingShift,
  findPreviousShift,
  getShiftTerms,
  removeOverrun,
} from '~/domain/detection/shiftTimes';
import { MAX_BREAK_MS, MAX_OPEN_MS, SHORT_SHIFT_MS } from '~/domain/detection/thresholds';
import type { ShiftData } from '~/domain/shifts/shift';
import { isFlatPay } from '~/domain/workplaces/payTerms';

/** Returns the reason to doubt that `shift` was a shift of its own, if any. */
function findConfirmationReason(
  shift: BoundedShift,
  otherShifts: readonly ShiftData[],
  hasFlatPay: boolean
): ReviewReason | null {
  const isTypedByUser = shift.startTyped && shift.endTyped;
  if (isTypedByUser || shift.reviewedAt !== null) return null;

  const isUnplanned = shift.plannedStart === null;
  const hasLeftEarlier = shift.reviewReason === 'missingExit';
  if ((isUnplanned || hasLeftEarlier) && findOverlappingShift(shift, otherShifts)) return 'overlap';
  if (!hasFlatPay) return null;

  const previous = findPreviousShift(otherShifts, shift.workplaceId, shift.start);
  if (isUnplanned && previous && shift.start - previous.end <= MAX_BREAK_MS) {
    return 'followsPreviousShift';
  }
  return shift.end - shift.start < SHORT_SHIFT_MS ? 'shortDuration' : null;
}

/** Decides whether the just-closed `shift` gets a review, and whether it counts until then. */
export function applyReviewRules(state: DetectionState, shift: BoundedShift): BoundedShift {
  if (shift.reviewReason === 'missingArrival') return { ...shift, needsConfirmation: true };

  const otherShifts = state.nearbyShifts.filter((other) => other.id !== state.openShift?.id);
  const hasFlatPay = isFlatPay(getShiftTerms(shift, state.workplace));
  const reason = findConfirmationReason(shift, otherShifts, hasFlatPay);

  const { start, end } = removeOverrun(shift, state.workplace);
  const wasLeftOpen = shift.endTyped && shift.end - shift.start > MAX_OPEN_MS;
  if (start !== shift.start || end !== shift.end) {
    const countsAsOne = hasFlatPay && reason === null && !wasLeftOpen;
    return { ...shift, reviewReason: 'lateExit', needsConfirmation: !countsAsOne };
  }
  return { ...shift, reviewReason: reason, needsConfirmation: reason !== null };
}
