import { findOpenShift, listNearbyShifts } from '~/database/queries/detectionShifts';
import { findPresence } from '~/database/queries/presence';
import { hasLinkedPayment, hasProcedures } from '~/database/queries/shiftAttachments';
import { listWorkplaces } from '~/database/queries/workplaces';
import type { AppDatabase } from '~/database/types';
import {
  type DetectionState,
  INITIAL_PRESENCE,
  type PresenceState,
} from '~/domain/detection/detectionState';
import { areDistant } from '~/domain/detection/distance';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import type { DatabaseContext } from '~/services/databaseContext';

/** Without a stored state, as after a restore, an open shift implies that the user is inside. */
export function readPresence(database: AppDatabase, workplaceId: string): PresenceState {
  const storedPresence = findPresence(database, workplaceId);
  if (storedPresence) return storedPresence;
  const openShift = findOpenShift(database, workplaceId);
  return openShift
    ? { ...INITIAL_PRESENCE, isInside: true, lastShiftId: openShift.id }
    : INITIAL_PRESENCE;
}

/** Reads only the shifts around `now` and the open shift, whatever the size of the history. */
export function readDetectionState(
  { database, now, createId }: DatabaseContext,
  workplace: WorkplaceWithTerms
): DetectionState {
  const openShift = findOpenShift(database, workplace.id);
  return {
    workplace,
    distantWorkplaceIds: listWorkplaces(database)
      .filter((other) => areDistant(workplace, other))
      .map((other) => other.id),
    presence: readPresence(database, workplace.id),
    openShift,
    hasAttachments:
      openShift !== undefined &&
      (hasProcedures(database, openShift.id) || hasLinkedPayment(database, openShift.id)),
    nearbyShifts: listNearbyShifts(database, Math.min(openShift?.start ?? now, now), now),
    createId,
  };
}
