import { findRecurrence, listFollowingShifts } from '~/database/queries/recurrences';
import type { AppDatabase } from '~/database/types';
import { addDaysToDate } from '~/domain/dates';
import type { RecurrenceScope } from '~/domain/shifts/recurrence';
import type { Shift } from '~/domain/shifts/shift';
import { followsSeries } from '~/domain/shifts/shiftState';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { recordOpenShiftDeletion } from '~/services/detection/closeShift';
import { applyShiftWrites } from '~/services/shifts/applyShiftWrites';
import { getEditableShift } from '~/services/shifts/getEditableShift';

/** Returns the occurrences after `shift` that "this and following" also reaches. */
export function listLaterOccurrences(database: AppDatabase, shift: Shift): Shift[] {
  return listFollowingShifts(database, shift).filter(
    (other) => other.id !== shift.id && followsSeries(other)
  );
}

/** The shift's payment is kept, unlinked. */
export function deleteShift(
  context: DatabaseContext,
  shiftId: string,
  scope: RecurrenceScope
): Undo {
  const { database } = context;
  const shift = getEditableShift(database, shiftId);
  if (shift.status === 'open') recordOpenShiftDeletion(context, shift.workplaceId);
  const recurrence = scope === 'following' ? findRecurrence(database, shift.seriesId) : undefined;
  const laterShifts = recurrence ? listLaterOccurrences(database, shift) : [];
  const untilDate = addDaysToDate(shift.startDate, -1);
  return applyShiftWrites(database, {
    savedShifts: [],
    deletedIds: [shift, ...laterShifts].map(({ id }) => id),
    recurrences:
      recurrence && untilDate < recurrence.untilDate ? [{ ...recurrence, untilDate }] : [],
  });
}
