import { listNearbyShifts } from '~/database/queries/detectionShifts';
import type { DetectionChange } from '~/domain/detection/detectionState';
import { type Conflicts, findConflicts, toInterval } from '~/domain/shifts/overlap';
import type { Recurrence, RecurrenceInput } from '~/domain/shifts/recurrence';
import type { Shift, ShiftData } from '~/domain/shifts/shift';
import type { ShiftInput, TimeError } from '~/domain/shifts/shiftInput';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import type { DatabaseContext } from '~/services/databaseContext';

/** An edit holds only the changed fields, so that it never reverts a concurrent detection change. */
export type ShiftRequest = (
  { shiftId: null; input: ShiftInput } | { shiftId: string; input: Partial<ShiftInput> }
) & {
  /** Repeats the shift. For an occurrence of a series, it extends the edit to the following ones. */
  recurrence?: RecurrenceInput | null;
  shouldSplit?: boolean;
  /** Stored in the monthly pay terms that lack contracted hours. */
  contractHoursMonth?: number | null;
};

const RECURRENCE_ERRORS = ['untilTooLate', 'noOccurrences', 'occurrencesOverlap'] as const;
type ShiftError = TimeError | (typeof RECURRENCE_ERRORS)[number] | 'duplicate';

export function isRecurrenceError(error: ShiftError | null): boolean {
  return RECURRENCE_ERRORS.some((recurrenceError) => recurrenceError === error);
}

/** A request resolved against the stored data. */
export interface ShiftEdit {
  request: ShiftRequest;
  /** Undefined for a new shift. */
  storedShift: Shift | undefined;
  input: ShiftInput;
  shift: ShiftData;
  workplace: WorkplaceWithTerms;
  /** Whether the request sets the workplace or a time. */
  isRescheduled: boolean;
}

export interface ShiftWrites {
  savedShifts: ShiftData[];
  deletedIds: string[];
  recurrences: Recurrence[];
  /** An open shift that a planned shift replaces when it closes. */
  removal?: DetectionChange['removal'];
}

export interface ShiftPlan extends ShiftWrites, Omit<Conflicts, 'uniqueShifts'> {
  error: ShiftError | null;
  /** The number of parts that the request may split each shift into; 1 when it may not. */
  splitCount: number;
}

export const EMPTY_PLAN: ShiftPlan = {
  error: null,
  savedShifts: [],
  deletedIds: [],
  recurrences: [],
  overlaps: [],
  duplicates: [],
  splitCount: 1,
};

/** Compares `shifts` with the stored ones, other than `replacedShifts`. */
export function readConflicts(
  { database, now }: DatabaseContext,
  shifts: readonly ShiftData[],
  replacedShifts: readonly ShiftData[]
): Conflicts {
  if (shifts.length === 0) return findConflicts([], [], now);
  const intervals = shifts.map((shift) => toInterval(shift, now));
  const replacedIds = new Set(replacedShifts.map(({ id }) => id));
  const storedShifts = listNearbyShifts(
    database,
    Math.min(...intervals.map(({ start }) => start)),
    Math.max(...intervals.map(({ end }) => end))
  ).filter(({ id }) => !replacedIds.has(id));
  return findConflicts(shifts, storedShifts, now);
}

/** Whether counting the stored `shift` would count another shift's hours twice. */
export function hasDuplicate(context: DatabaseContext, shift: ShiftData): boolean {
  return readConflicts(context, [shift], [shift]).duplicates.length > 0;
}
