import { hasProcedures } from '~/database/queries/shiftAttachments';
import type { AppDatabase } from '~/database/types';
import type { Instant } from '~/domain/dates';
import { mergeIntoPrevious } from '~/domain/detection/mergeShifts';
import { revertToPlanned } from '~/domain/detection/plannedShifts';
import {
  isPlainMissedShift,
  type ReviewAnswer,
  type ReviewCase,
} from '~/domain/detection/reviewCases';
import { hasEnd } from '~/domain/detection/shiftTimes';
import type { ShiftData } from '~/domain/shifts/shift';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { closeShiftAt } from '~/services/detection/closeShift';
import { getReviewCase, listReviewCases } from '~/services/detection/reviewCases';
import { writeShiftsWithUndo } from '~/services/detection/shiftWrites';
import { splitShift } from '~/services/detection/splitShift';

function confirmShift(shift: ShiftData, now: Instant): ShiftData {
  return {
    ...shift,
    editedByUser: true,
    reviewReason: null,
    needsConfirmation: false,
    reviewedAt: now,
  };
}

function confirmSuggestedTimes({ shift, suggestedTimes }: ReviewCase, now: Instant): ShiftData {
  return { ...confirmShift(shift, now), ...suggestedTimes, status: 'closed', endTyped: true };
}

/** Applies `answer` to the shift's current review case, which must offer it. */
export function answerReview(
  context: DatabaseContext,
  shiftId: string,
  answer: ReviewAnswer
): Undo {
  const { database, now } = context;
  const reviewCase = getReviewCase(context, shiftId);
  if (!reviewCase.answers.includes(answer)) {
    throw new Error(`answer ${answer} does not apply to review kind ${reviewCase.kind}`);
  }
  const { shift, previousShift, suggestedTimes } = reviewCase;
  const saveShift = (changedShift: ShiftData) =>
    writeShiftsWithUndo(database, { savedShifts: [changedShift] });
  const deleteShift = () =>
    writeShiftsWithUndo(database, { savedShifts: [], removal: { shiftId } });

  switch (answer) {
    case 'confirm':
    case 'keepBoth':
    case 'keepOpen':
      return saveShift(confirmShift(shift, now));
    case 'keep':
      return saveShift({ ...confirmShift(shift, now), endTyped: true });
    case 'worked':
      return saveShift(confirmSuggestedTimes(reviewCase, now));
    case 'setEnd':
      return shift.status === 'open'
        ? closeShiftAt(context, shiftId, suggestedTimes.end)
        : saveShift(confirmSuggestedTimes(reviewCase, now));
    case 'split':
      return splitShift(context, shiftId);
    case 'merge':
      if (!previousShift || !hasEnd(shift)) throw new Error(`shift ${shiftId} cannot be merged`);
      return writeShiftsWithUndo(database, {
        savedShifts: [{ ...mergeIntoPrevious(previousShift, shift), editedByUser: true }],
        removal: { shiftId, successorId: previousShift.id },
      });
    case 'discard': {
      const plannedShift = revertToPlanned(shift);
      return plannedShift ? saveShift(plannedShift) : deleteShift();
    }
    case 'didNotWork':
      return deleteShift();
  }
}

export function markMissedShiftsWorked(context: DatabaseContext): Undo {
  const savedShifts = listReviewCases(context)
    .filter(isPlainMissedShift)
    .map((reviewCase) => confirmSuggestedTimes(reviewCase, context.now));
  return writeShiftsWithUndo(context.database, { savedShifts });
}

/** Whether `answer` would delete notes or procedures along with the shift. */
export function deletesUserData(database: AppDatabase, shift: ShiftData, answer: ReviewAnswer) {
  const deletesShift = answer === 'didNotWork' || (answer === 'discard' && !revertToPlanned(shift));
  return deletesShift && (shift.notes !== '' || hasProcedures(database, shift.id));
}
