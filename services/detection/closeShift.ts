import { savePresence } from '~/database/queries/presence';
import { getShift } from '~/database/queries/shifts';
import { getWorkplace } from '~/database/queries/workplaces';
import type { Instant } from '~/domain/dates';
import type { DetectionEvent } from '~/domain/detection/detectionState';
import { applyDetectionEvent } from '~/domain/detection/transition';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { readDetectionState, readPresence } from '~/services/detection/readDetectionState';
import { writeShiftsWithUndo } from '~/services/detection/shiftWrites';

function closeOpenShift(context: DatabaseContext, shiftId: string, event: DetectionEvent) {
  const { database } = context;
  const { workplaceId, status } = getShift(database, shiftId);
  const state = readDetectionState(context, getWorkplace(database, workplaceId));
  const change = status === 'open' ? applyDetectionEvent(state, event) : null;
  if (!change) throw new Error(`shift ${shiftId} is not open`);

  savePresence(database, workplaceId, change.presence);
  const undoWrites = writeShiftsWithUndo(database, change);
  const undo: Undo = (undoContext) => {
    undoWrites(undoContext);
    savePresence(undoContext.database, workplaceId, state.presence);
  };
  return { change, undo };
}

interface CloseNowResult {
  result: 'closed' | 'needsReview' | 'cancelled';
  /** True when the shift was deleted, or replaced by a planned shift that it covers. */
  isShiftRemoved: boolean;
  undo: Undo;
}

export function closeShiftNow(context: DatabaseContext, shiftId: string): CloseNowResult {
  const { change, undo } = closeOpenShift(context, shiftId, { type: 'closeNow', at: context.now });
  const isShiftRemoved = change.removal !== undefined;
  if (change.outcome?.kind === 'discarded') return { result: 'cancelled', isShiftRemoved, undo };
  const needsReview = change.savedShifts.some((shift) => shift.reviewReason !== null);
  return { result: needsReview ? 'needsReview' : 'closed', isShiftRemoved, undo };
}

/** Closes an open shift at an end that the user chose, taking the planned shifts it covers. */
export function closeShiftAt(context: DatabaseContext, shiftId: string, end: Instant): Undo {
  return closeOpenShift(context, shiftId, { type: 'setEnd', at: end }).undo;
}

/** Call before deleting an open shift, so that the next replayed enter does not open another. */
export function recordOpenShiftDeletion({ database, now }: DatabaseContext, workplaceId: string) {
  const presence = readPresence(database, workplaceId);
  savePresence(database, workplaceId, { ...presence, lastShiftChangedAt: now });
}
