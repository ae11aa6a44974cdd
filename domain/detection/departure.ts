import { type Instant, MINUTE_MS } from '~/domain/dates';
import type {
  DetectionChange,
  DetectionState,
  PresenceState,
} from '~/domain/detection/detectionState';
import { divideAmongPlannedShifts, revertToPlanned } from '~/domain/detection/plannedShifts';
import { applyReviewRules } from '~/domain/detection/reviewRules';
import type { BoundedShift } from '~/domain/detection/shiftTimes';
import { MIN_VISIT_MS } from '~/domain/detection/thresholds';
import type { ShiftData } from '~/domain/shifts/shift';

type ShiftChange = Omit<DetectionChange, 'presence'>;

/** A planned shift keeps its notes, procedures and payment when it returns to planned. */
function isDiscardLossless(state: DetectionState, shift: ShiftData): boolean {
  const hasUserData =
    state.hasAttachments || shift.notes !== '' || shift.amountOverrideCents !== null;
  return shift.plannedStart !== null || !hasUserData;
}

function discardShift(shift: ShiftData): ShiftChange {
  const plannedShift = revertToPlanned(shift);
  const outcome = { kind: 'discarded', shift } as const;
  return plannedShift
    ? { savedShifts: [plannedShift], outcome }
    : { savedShifts: [], removal: { shiftId: shift.id }, outcome };
}

/** The end is at least a minute after the start, even after the device's clock moves back. */
function toClosedShift(shift: ShiftData, at: Instant, endTyped: boolean): BoundedShift {
  return {
    ...shift,
    status: 'closed',
    end: Math.max(at, shift.start + MINUTE_MS),
    endTyped,
    editedByUser: shift.editedByUser || endTyped,
  };
}

function closeShift(
  state: DetectionState,
  shift: BoundedShift,
  reviewPart = (part: BoundedShift) => applyReviewRules(state, part)
): ShiftChange {
  const { earlierParts, lastPart } = divideAmongPlannedShifts(state, shift);
  const firstPart = earlierParts[0] ?? lastPart;
  const reviewedLastPart = reviewPart(lastPart);
  return {
    savedShifts: [...earlierParts.map(reviewPart), reviewedLastPart],
    ...(firstPart.id !== shift.id && { removal: { shiftId: shift.id, successorId: firstPart.id } }),
    outcome: { kind: 'closed', shift: reviewedLastPart },
  };
}

export function applyExit(state: DetectionState, at: Instant): DetectionChange | null {
  const { openShift } = state;
  if (!state.presence.isInside && !openShift) return null;

  const presence: PresenceState = {
    ...state.presence,
    isInside: false,
    exitedAt: at,
    wasShiftOpenAtExit: openShift !== undefined,
    discardedVisitStart: null,
  };
  if (!openShift) return { presence, savedShifts: [] };

  const isShortVisit = at - openShift.start < MIN_VISIT_MS;
  const isUntouched = !openShift.editedByUser && !openShift.startTyped;
  if (isShortVisit && isUntouched && isDiscardLossless(state, openShift)) {
    return {
      presence: { ...presence, discardedVisitStart: openShift.start },
      ...discardShift(openShift),
    };
  }
  const shift = toClosedShift(openShift, at, false);
  return { presence: { ...presence, exitedAt: shift.end }, ...closeShift(state, shift) };
}

/** Acts as a typed end. Within the first minute it cancels the shift instead. */
export function applyCloseNow(state: DetectionState, at: Instant): DetectionChange | null {
  const { openShift, presence } = state;
  if (!openShift) return null;
  if (at - openShift.start < MINUTE_MS && isDiscardLossless(state, openShift)) {
    return { presence: { ...presence, lastShiftChangedAt: at }, ...discardShift(openShift) };
  }
  return { presence, ...closeShift(state, toClosedShift(openShift, at, true)) };
}

/** An end that the user chose is an answer in itself, so it raises no review. */
export function applySetEnd(state: DetectionState, at: Instant): DetectionChange | null {
  const { openShift, presence } = state;
  if (!openShift) return null;
  const clearReview = (part: BoundedShift) => ({
    ...part,
    reviewReason: null,
    needsConfirmation: false,
  });
  return { presence, ...closeShift(state, toClosedShift(openShift, at, true), clearReview) };
}
