import type { DetectionState } from '~/domain/detection/detectionState';
import { coversHalf, findInterruptedShift } from '~/domain/detection/plannedShifts';
import type { ReviewReason } from '~/domain/detection/reviewReason';
import {
  type BoundedShift,
  findOverlappingShift,
  findPreviousShift,
  hasFlatPay,
  removeOverrun,
} from '~/domain/detection/shiftTimes';
import { MAX_BREAK_MS, MAX_OPEN_MS, SHORT_SHIFT_MS } from '~/domain/detection/thresholds';
import type { ShiftData } from '~/domain/shifts/shift';

/** Returns the reason to doubt that `shift` was a shift of its own, if any. */
function findConfirmationReason(
  shift: BoundedShift,
  otherShifts: readonly ShiftData[],
  isFlatPay: boolean
): ReviewReason | null {
  const isTypedByUser = shift.startTyped && shift.endTyped;
  if (isTypedByUser || shift.reviewedAt !== null) return null;

  const { plannedStart, plannedEnd } = shift;
  const isUnplanned = plannedStart === null || plannedEnd === null;
  // An arrival for another contract in the same building can match a plan that it barely covers.
  const isOffPlan = isUnplanned || !coversHalf(shift, { start: plannedStart, end: plannedEnd });
  const hasLeftEarlier = shift.reviewReason === 'missingExit';
  if ((isOffPlan || hasLeftEarlier) && findOverlappingShift(shift, otherShifts)) return 'overlap';

  const previous = findPreviousShift(otherShifts, shift.workplaceId, shift.start);
  if (isFlatPay && isUnplanned && previous && shift.start - previous.end <= MAX_BREAK_MS) {
    return 'followsPreviousShift';
  }
  const isShort = shift.end - shift.start < SHORT_SHIFT_MS;
  const isWithinPlan = !isUnplanned || findInterruptedShift(otherShifts, shift) !== undefined;
  return isShort && (isFlatPay || !isWithinPlan) ? 'shortDuration' : null;
}

/** Decides whether the just-closed `shift` gets a review, and whether it counts until then. */
export function applyReviewRules(state: DetectionState, shift: BoundedShift): BoundedShift {
  if (shift.reviewReason === 'missingArrival') return { ...shift, needsConfirmation: true };

  const otherShifts = state.nearbyShifts.filter((other) => other.id !== state.openShift?.id);
  const isFlatPay = hasFlatPay(shift, state.workplace);
  const reason = findConfirmationReason(shift, otherShifts, isFlatPay);

  const { start, end } = removeOverrun(shift, state.workplace);
  const wasLeftOpen = shift.endTyped && shift.end - shift.start > MAX_OPEN_MS;
  if (start !== shift.start || end !== shift.end) {
    const countsAsOne = isFlatPay && reason === null && !wasLeftOpen;
    return { ...shift, reviewReason: 'lateExit', needsConfirmation: !countsAsOne };
  }
  return { ...shift, reviewReason: reason, needsConfirmation: reason !== null };
}
