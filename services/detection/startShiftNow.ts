import { savePresence } from '~/database/queries/presence';
import { getShift } from '~/database/queries/shifts';
import { applyDetectionEvent } from '~/domain/detection/transition';
import type { DatabaseContext } from '~/services/databaseContext';
import { readDetectionState } from '~/services/detection/readDetectionState';
import { writeShifts } from '~/services/detection/shiftWrites';
import { getEditableWorkplace } from '~/services/workplaces/guards';

export interface StartNowInput {
  workplaceId: string;
  /** Without it, a planned shift is matched as for an enter. */
  plannedShiftId?: string;
}

export function startShiftNow(
  context: DatabaseContext,
  { workplaceId, plannedShiftId }: StartNowInput
): 'started' | 'alreadyOpen' | 'insideClosedShift' {
  const { database, now } = context;
  const workplace = getEditableWorkplace(database, workplaceId);
  const state = readDetectionState(context, workplace);
  if (state.openShift) return 'alreadyOpen';

  const plannedShift = plannedShiftId ? getShift(database, plannedShiftId) : undefined;
  if (plannedShift && (plannedShift.status !== 'planned' || plannedShift.transferredTo !== null)) {
    throw new Error(`shift ${plannedShiftId} must be planned and not transferred`);
  }
  const change = applyDetectionEvent(state, { type: 'startNow', at: now, plannedShift });
  if (!change) return 'insideClosedShift';
  savePresence(database, workplaceId, change.presence);
  writeShifts(database, change);
  return 'started';
}
