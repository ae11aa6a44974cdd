import type { Instant } from '~/domain/dates';
import type { DetectionState } from '~/domain/detection/detectionState';
import { canMergeShifts, mergeUserData } from '~/domain/detection/mergeShifts';
import {
  type BoundedShift,
  getExpectedEnd,
  getOverlapMs,
  hasEnd,
  type Interval,
  listClosedShifts,
} from '~/domain/detection/shiftTimes';
import { EARLY_ARRIVAL_MS, OVERRUN_TOLERANCE_MS } from '~/domain/detection/thresholds';
import { type ShiftData, toPlannedShift } from '~/domain/shifts/shift';

function listPlannedShifts({ nearbyShifts, workplace }: DetectionState): BoundedShift[] {
  return nearbyShifts
    .filter(hasEnd)
    .filter((shift) => shift.workplaceId === workplace.id && shift.status === 'planned');
}

/** Whether an arrival at `instant` belongs to the planned times of `shift`. */
export function isInMatchWindow({ plannedStart, plannedEnd }: ShiftData, instant: Instant) {
  if (plannedStart === null || plannedEnd === null) return false;
  return plannedStart - EARLY_ARRIVAL_MS <= instant && instant < plannedEnd;
}

/** Returns the closed shift whose planned times include the arrival at `start`, after a break. */
export function findInterruptedShift(
  shifts: readonly ShiftData[],
  { workplaceId, start }: Pick<ShiftData, 'workplaceId' | 'start'>
): ShiftData | undefined {
  return listClosedShifts(shifts, workplaceId).find(
    (shift) => !shift.endTyped && isInMatchWindow(shift, start)
  );
}

/** The nearest start wins. */
export function matchPlannedShift(state: DetectionState, instant: Instant) {
  return listPlannedShifts(state)
    .filter((shift) => isInMatchWindow(shift, instant))
    .sort((left, right) => Math.abs(left.start - instant) - Math.abs(right.start - instant))[0];
}

/** Returns undefined for a shift that was never planned. */
export function revertToPlanned(shift: ShiftData): ShiftData | undefined {
  if (shift.plannedStart === null) return undefined;
  return toPlannedShift({ ...shift, start: shift.plannedStart, end: shift.plannedEnd });
}

export function coversHalf(interval: Interval, plannedShift: Interval): boolean {
  return 2 * getOverlapMs(interval, plannedShift) >= plannedShift.end - plannedShift.start;
}

/** An unplanned shift becomes the first planned shift that it covers at least half of. */
function adoptPlannedShift(state: DetectionState, shift: BoundedShift): BoundedShift {
  if (shift.plannedStart !== null) return shift;
  const plannedShift = listPlannedShifts(state).find((planned) => coversHalf(shift, planned));
  if (!plannedShift || !canMergeShifts(plannedShift, shift)) return shift;
  const { source, status, start, end, startTyped, endTyped, reviewReason, reviewedAt } = shift;
  const workedFields = { source, status, start, end, startTyped, endTyped };
  const merged = mergeUserData(plannedShift, shift);
  // A kind that the user did not set was copied from an earlier shift.
  const { kind } = shift.editedByUser ? merged : plannedShift;
  return { ...merged, ...workedFields, kind, reviewReason, reviewedAt };
}

/**
 * Divides the just-closed `shift` among the planned shifts that it covers at least half of. The
 * first part keeps its start, the last part keeps its end, and the rest are planned times.
 */
export function divideAmongPlannedShifts(state: DetectionState, shift: BoundedShift) {
  const earlierParts: BoundedShift[] = [];
  let lastPart = adoptPlannedShift(state, shift);
  if (lastPart.plannedStart === null) return { earlierParts, lastPart };

  for (const planned of listPlannedShifts(state)) {
    const boundary = getExpectedEnd(lastPart, state.workplace);
    if (!coversHalf({ start: boundary, end: shift.end }, planned)) continue;
    earlierParts.push({ ...lastPart, end: boundary, endTyped: false });
    // After a long gap, a lost exit is likelier than continuous presence.
    const followsGap = planned.start - boundary > OVERRUN_TOLERANCE_MS;
    lastPart = {
      ...planned,
      source: shift.source,
      status: 'closed',
      start: Math.max(planned.start, boundary),
      end: shift.end,
      startTyped: false,
      endTyped: shift.endTyped,
      reviewReason: followsGap ? 'missingArrival' : lastPart.reviewReason,
    };
  }
  return { earlierParts, lastPart };
}
