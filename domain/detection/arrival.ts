import type { Instant } from '~/domain/dates';
import type {
  DetectionChange,
  DetectionOutcome,
  DetectionState,
  PresenceState,
} from '~/domain/detection/detectionState';
import {
  findInterruptedShift,
  isInMatchWindow,
  matchPlannedShift,
} from '~/domain/detection/plannedShifts';
import { findPreviousShift, hasFlatPay, listClosedShifts } from '~/domain/detection/shiftTimes';
import { LOST_EXIT_MS, REENTRY_WINDOW_MS } from '~/domain/detection/thresholds';
import { createShiftData, type ShiftData } from '~/domain/shifts/shift';

function isReentry({ exitedAt }: PresenceState, at: Instant): boolean {
  return exitedAt !== null && at - exitedAt <= REENTRY_WINDOW_MS;
}

/** A repeated enter counts only when the exit before it was probably lost. */
function impliesLostExit(state: DetectionState, at: Instant): boolean {
  const { presence, nearbyShifts, workplace } = state;
  const plannedShift = matchPlannedShift(state, at);
  if (plannedShift && plannedShift.id !== presence.lastShiftId) return true;
  const previous = findPreviousShift(nearbyShifts, workplace.id, at);
  const lastCloseAt = Math.max(previous?.end ?? 0, presence.lastShiftChangedAt ?? 0);
  return at - lastCloseAt > LOST_EXIT_MS;
}

/** Returns the shift that an arrival at `at` continues: after a re-entry, or after a break. */
function findShiftToReopen(state: DetectionState, at: Instant): ShiftData | undefined {
  const { presence, nearbyShifts, workplace } = state;
  const previous = findPreviousShift(
    nearbyShifts,
    workplace.id,
    Math.max(at, presence.exitedAt ?? at)
  );
  if (!previous || previous.endTyped) return undefined;
  if (isReentry(presence, at) && previous.end === presence.exitedAt) return previous;

  const isBreak = hasFlatPay(previous, workplace) && isInMatchWindow(previous, at);
  // An arrival for the next planned shift is no evidence for an unconfirmed one.
  const isForNextShift = previous.needsConfirmation && matchPlannedShift(state, at) !== undefined;
  return isBreak && !isForNextShift ? previous : undefined;
}

function reopenShift(shift: ShiftData): ShiftData {
  // The other review reasons depend on the end, and are decided again when the shift closes.
  const reviewReason = shift.reviewReason === 'missingArrival' ? shift.reviewReason : null;
  return { ...shift, status: 'open', end: null, reviewReason, needsConfirmation: false };
}

function openShiftAt(state: DetectionState, start: Instant, plannedShift?: ShiftData): ShiftData {
  const openFields = { source: 'geofence', status: 'open', start, end: null } as const;
  const matchedShift = plannedShift ?? matchPlannedShift(state, start);
  if (matchedShift) {
    return {
      ...matchedShift,
      ...openFields,
      startTyped: false,
      endTyped: false,
      editedByUser: false,
    };
  }
  const workplaceId = state.workplace.id;
  // Without flat pay a break divides a planned shift, and the rest of an extra shift is extra too.
  const interruptedShift = findInterruptedShift(state.nearbyShifts, { workplaceId, start });
  const kind = interruptedShift?.kind ?? 'workload';
  return createShiftData({ id: state.createId(), workplaceId, kind, ...openFields });
}

/** Returns undefined inside a closed shift at the workplace. */
function resolveArrival(
  state: DetectionState,
  at: Instant,
  plannedShift?: ShiftData
): DetectionOutcome | undefined {
  const { presence, nearbyShifts, workplace } = state;
  const shiftToReopen = plannedShift ? undefined : findShiftToReopen(state, at);
  const isInsideClosedShift = listClosedShifts(nearbyShifts, workplace.id).some(
    (shift) => shift.id !== shiftToReopen?.id && shift.start <= at && at < shift.end
  );
  if (isInsideClosedShift) return undefined;
  if (shiftToReopen) return { kind: 'reopened', shift: reopenShift(shiftToReopen) };

  const start = isReentry(presence, at) ? (presence.discardedVisitStart ?? at) : at;
  return { kind: 'opened', shift: openShiftAt(state, start, plannedShift) };
}

function flagDistantOpenShifts({ nearbyShifts, distantWorkplaceIds }: DetectionState): ShiftData[] {
  return nearbyShifts
    .filter((shift) => shift.status === 'open' && distantWorkplaceIds.includes(shift.workplaceId))
    .filter((shift) => shift.reviewReason === null && shift.reviewedAt === null)
    .map((shift) => ({ ...shift, reviewReason: 'missingExit' }));
}

function recordArrival(state: DetectionState, at: Instant, outcome?: DetectionOutcome) {
  const presence: PresenceState = {
    ...state.presence,
    isInside: true,
    exitedAt: null,
    wasShiftOpenAtExit: false,
    discardedVisitStart: null,
    ...(outcome && { lastShiftId: outcome.shift.id, lastShiftChangedAt: at }),
  };
  const savedShifts = [...flagDistantOpenShifts(state), ...(outcome ? [outcome.shift] : [])];
  return { presence, savedShifts, outcome };
}

export function applyEnter(state: DetectionState, at: Instant): DetectionChange | null {
  const { presence, openShift } = state;
  if (presence.isInside && (openShift || !impliesLostExit(state, at))) return null;

  // The user closed or deleted the shift while inside, and has not really left since.
  const isBounceAfterClose = isReentry(presence, at) && !presence.wasShiftOpenAtExit;
  if (openShift || isBounceAfterClose) return recordArrival(state, at);
  return recordArrival(state, at, resolveArrival(state, at));
}

/** Acts as an enter with a typed start, whatever the stored presence. */
export function applyStartNow(
  state: DetectionState,
  at: Instant,
  plannedShift?: ShiftData
): DetectionChange | null {
  const outcome = state.openShift ? undefined : resolveArrival(state, at, plannedShift);
  if (!outcome) return null;
  const typedStart = { source: 'manual', start: at, startTyped: true } as const;
  const shift = { ...outcome.shift, ...(outcome.kind === 'opened' && typedStart) };
  return recordArrival(state, at, { ...outcome, shift: { ...shift, editedByUser: true } });
}
