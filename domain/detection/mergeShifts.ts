import type { BoundedShift } from '~/domain/detection/shiftTimes';
import { MAX_NOTES_LENGTH } from '~/domain/limits';
import type { ShiftData } from '~/domain/shifts/shift';

function joinNotes(target: ShiftData, source: ShiftData): string {
  return [target.notes, source.notes].filter((notes) => notes !== '').join('\n');
}

/** Shifts whose joined notes exceed the length limit stay separate, so that no text is cut. */
export function canMergeShifts(target: ShiftData, source: ShiftData): boolean {
  return joinNotes(target, source).length <= MAX_NOTES_LENGTH;
}

/** Returns `target` with what the user entered on `source`. */
export function mergeUserData(target: BoundedShift, source: ShiftData): BoundedShift {
  return {
    ...target,
    notes: joinNotes(target, source),
    kind: source.kind === 'extra' ? 'extra' : target.kind,
    amountOverrideCents: target.amountOverrideCents ?? source.amountOverrideCents,
    editedByUser: target.editedByUser || source.editedByUser,
  };
}

/** Extends `previous` to the end of `shift`. Only a doubt about its short duration is resolved. */
export function mergeIntoPrevious(previous: BoundedShift, shift: BoundedShift): BoundedShift {
  const merged = { ...mergeUserData(previous, shift), end: shift.end, endTyped: shift.endTyped };
  return previous.reviewReason === 'shortDuration'
    ? { ...merged, reviewReason: null, needsConfirmation: false }
    : merged;
}
