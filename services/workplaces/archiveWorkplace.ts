import { findOpenShift } from '~/database/queries/detectionShifts';
import { deleteShifts } from '~/database/queries/shifts';
import { captureShifts, restoreShifts } from '~/database/queries/shiftSnapshot';
import {
  listUpcomingShiftIds,
  replaceTerms,
  updateWorkplaceRow,
} from '~/database/queries/workplaceChanges';
import { getWorkplace } from '~/database/queries/workplaces';
import type { Month } from '~/domain/dates';
import { endTerms, resumeTerms } from '~/domain/workplaces/termsHistory';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { resetDetection } from '~/services/detection/resetDetection';
import { assertCanActivateWorkplace } from '~/services/workplaces/guards';

/**
 * Ends the pay terms in `lastMonth` and deletes the upcoming planned shifts, which could not be
 * edited afterwards. Also applies to a workplace that a downgrade archived with open terms.
 */
export function archiveWorkplace(context: DatabaseContext, id: string, lastMonth: Month): Undo {
  const { database, now } = context;
  const { terms, archived, archivedByDowngrade } = getWorkplace(database, id);
  const upcomingIds = listUpcomingShiftIds(database, id, now);
  const openShift = findOpenShift(database, id);
  const snapshot = captureShifts(
    database,
    openShift ? [...upcomingIds, openShift.id] : upcomingIds
  );

  resetDetection(context, id);
  deleteShifts(database, upcomingIds);
  replaceTerms(database, id, endTerms(terms, lastMonth));
  updateWorkplaceRow(database, id, { archived: true, archivedByDowngrade: false });

  return (undoContext) => {
    if (!archived) assertCanActivateWorkplace(undoContext);
    updateWorkplaceRow(database, id, { archived, archivedByDowngrade });
    replaceTerms(database, id, terms);
    restoreShifts(database, snapshot);
  };
}

/** `fromMonth` has no effect on terms that a downgrade left open. */
export function reactivateWorkplace(context: DatabaseContext, id: string, fromMonth: Month): void {
  assertCanActivateWorkplace(context);
  const { database, createId } = context;
  replaceTerms(database, id, resumeTerms(getWorkplace(database, id).terms, createId(), fromMonth));
  updateWorkplaceRow(database, id, { archived: false, archivedByDowngrade: false });
}
