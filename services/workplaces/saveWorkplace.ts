import { listWorkplaceShifts } from '~/database/queries/shifts';
import {
  deleteWorkplaceRow,
  hasRecords,
  insertWorkplaceRow,
  replaceTerms,
  updateWorkplaceRow,
} from '~/database/queries/workplaceChanges';
import { areDistant } from '~/domain/detection/distance';
import type { TermsDraft } from '~/domain/workplaces/termsHistory';
import type { Workplace } from '~/domain/workplaces/workplace';
import type { DatabaseContext } from '~/services/databaseContext';
import { resetDetection } from '~/services/detection/resetDetection';
import { writeShifts } from '~/services/detection/shiftWrites';
import { assertCanActivateWorkplace, getEditableWorkplace } from '~/services/workplaces/guards';

export type WorkplaceDetails = Omit<
  Workplace,
  'id' | 'archived' | 'archivedByDowngrade' | 'createdAt'
>;

/** Returns the new workplace's id. */
export function createWorkplace(
  context: DatabaseContext,
  details: WorkplaceDetails,
  terms: TermsDraft
): string {
  assertCanActivateWorkplace(context);
  const { database, now, createId } = context;
  const id = createId();
  insertWorkplaceRow(database, {
    ...details,
    id,
    archived: false,
    archivedByDowngrade: false,
    createdAt: now,
  });
  replaceTerms(database, id, [{ ...terms, id: createId(), workplaceId: id, validToMonth: null }]);
  return id;
}

/** Returns whether detection was reset, which leaves an open shift without an automatic end. */
export function updateWorkplace(
  context: DatabaseContext,
  id: string,
  details: WorkplaceDetails
): boolean {
  const previous = getEditableWorkplace(context.database, id);
  updateWorkplaceRow(context.database, id, details);
  if (details.timeZone !== previous.timeZone) {
    writeShifts(context.database, { savedShifts: listWorkplaceShifts(context.database, id) });
  }

  // Adjusting the pin within the same site keeps the stored presence, so it opens no second shift.
  const isPinMoved = areDistant(previous, { ...previous, ...details });
  const needsReset = previous.detectionEnabled && (isPinMoved || !details.detectionEnabled);
  if (needsReset) resetDetection(context, id);
  return needsReset;
}

export function deleteWorkplace({ database }: DatabaseContext, id: string): void {
  if (hasRecords(database, id))
    throw new Error(`workplace ${id} has records and can only be archived`);
  deleteWorkplaceRow(database, id);
}
