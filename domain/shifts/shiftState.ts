import type { ShiftData } from '~/domain/shifts/shift';

export type ShiftState = 'worked' | 'unconfirmed' | 'open' | 'planned' | 'transferred';

export function getShiftState(shift: ShiftData): ShiftState {
  if (shift.transferredTo !== null) return 'transferred';
  if (shift.status !== 'closed') return shift.status;
  return shift.needsConfirmation ? 'unconfirmed' : 'worked';
}

/** Edits and deletions of a series reach only these occurrences. */
export function followsSeries(shift: ShiftData): boolean {
  return shift.seriesId !== null && shift.status === 'planned' && !shift.detachedFromSeries;
}
