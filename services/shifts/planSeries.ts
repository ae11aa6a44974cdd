import { findRecurrence, listFollowingShifts } from '~/database/queries/recurrences';
import { addDaysToDate, countDaysBetween, type LocalDate } from '~/domain/dates';
import { getSplitCount, splitIntoWindows } from '~/domain/detection/split';
import {
  delayRule,
  getUntilDate,
  isSameRule,
  listOccurrenceDates,
  MAX_RECURRENCE_MONTHS,
  moveRule,
  type Recurrence,
  type RecurrenceInput,
} from '~/domain/shifts/recurrence';
import { type Shift, type ShiftData, toPlannedShift } from '~/domain/shifts/shift';
import { getTimesOnDate } from '~/domain/shifts/shiftInput';
import { followsSeries } from '~/domain/shifts/shiftState';
import { toLocalDate } from '~/domain/timeZones';
import type { DatabaseContext } from '~/services/databaseContext';
import {
  EMPTY_PLAN,
  readConflicts,
  type ShiftEdit,
  type ShiftPlan,
} from '~/services/shifts/shiftPlan';

/** `editableShifts` are the edited shift and the following occurrences that it may change. */
function readSeries({ database }: DatabaseContext, storedShift: Shift | undefined) {
  const shifts = storedShift ? listFollowingShifts(database, storedShift) : [];
  const isEditable = (shift: Shift) => shift.id === storedShift?.id || followsSeries(shift);
  return {
    previous: findRecurrence(database, storedShift?.seriesId ?? null),
    editableShifts: shifts.filter(isEditable),
    retainedDates: new Set(shifts.filter((row) => !isEditable(row)).map((row) => row.startDate)),
  };
}

/** A series continues while its dates stay the same. Otherwise it ends and a new one begins. */
function resolveRecurrence(
  context: DatabaseContext,
  { storedShift, input }: ShiftEdit,
  requested: RecurrenceInput,
  previous: Recurrence | undefined
): { recurrence: Recurrence; endedRecurrences: Recurrence[] } {
  const recurrence = { ...requested, id: context.createId() };
  if (!storedShift || !previous) return { recurrence, endedRecurrences: [] };

  const keepsRule = isSameRule(previous.rule, requested.rule);
  if (keepsRule && input.start.date === storedShift.startDate) {
    return { recurrence: { ...recurrence, id: previous.id }, endedRecurrences: [] };
  }
  const movedRule = moveRule(previous.rule, storedShift.startDate, input.start.date);
  return {
    recurrence: keepsRule ? { ...recurrence, rule: movedRule } : recurrence,
    endedRecurrences: [{ ...previous, untilDate: addDaysToDate(storedShift.startDate, -1) }],
  };
}

/**
 * A continued series keeps `storedDates` and gains only dates after its previous end. The stored
 * dates differ from the rule's after a deletion, or in the later part of a split series.
 */
function listSeriesDates(
  recurrence: Recurrence,
  fromDate: LocalDate,
  previous: Recurrence | undefined,
  storedDates: LocalDate[]
): LocalDate[] {
  const ruleDates = listOccurrenceDates(recurrence, fromDate);
  if (recurrence.id !== previous?.id) return ruleDates;
  const addedDates = ruleDates.filter((date) => date > previous.untilDate);
  const keptDates = storedDates.filter((date) => date <= recurrence.untilDate);
  return [...new Set([...keptDates, ...addedDates])].sort();
}

/** A stored occurrence receives only the changed fields; a new one copies the edited shift. */
function buildOccurrences(
  context: DatabaseContext,
  { request, input, shift, workplace, isRescheduled }: ShiftEdit,
  dates: LocalDate[],
  editableShifts: Shift[]
): ShiftData[] {
  const { start, end, ...changedFields } = request.input;
  const storedByDate = new Map(
    editableShifts.filter(({ id }) => id !== shift.id).map((row) => [row.startDate, row])
  );
  return dates.map((date, index) => {
    const stored = index === 0 ? undefined : storedByDate.get(date);
    if (stored && !isRescheduled) return { ...stored, ...changedFields };
    const occurrence = stored
      ? { ...stored, ...changedFields }
      : { ...shift, id: index === 0 ? shift.id : context.createId() };
    return toPlannedShift({
      ...occurrence,
      ...getTimesOnDate(shift, input, date, workplace.timeZone),
    });
  });
}

/** Each part of the split occurrences forms a series of its own, such as days and nights. */
function splitSeries(
  context: DatabaseContext,
  { workplace }: ShiftEdit,
  recurrence: Recurrence,
  occurrences: ShiftData[]
) {
  const recurrences = [recurrence];
  const savedShifts = occurrences.flatMap((occurrence) => {
    if (getSplitCount(occurrence, workplace) < 2) return occurrence;
    return splitIntoWindows(occurrence, workplace, context.createId).map((part, index) => {
      const partRecurrence = recurrences[index] ?? createPartRecurrence(occurrence, part);
      recurrences[index] = partRecurrence;
      return { ...part, seriesId: partRecurrence.id, detachedFromSeries: false };
    });
  });

  function createPartRecurrence(occurrence: ShiftData, part: ShiftData): Recurrence {
    const date = toLocalDate(occurrence.start, workplace.timeZone);
    const dayCount = countDaysBetween(date, toLocalDate(part.start, workplace.timeZone));
    return {
      id: context.createId(),
      rule: delayRule(recurrence.rule, date, dayCount),
      untilDate: addDaysToDate(recurrence.untilDate, dayCount),
    };
  }

  return { savedShifts, recurrences };
}

function hasOverlappingOccurrences(occurrences: ShiftData[]): boolean {
  return occurrences
    .slice(1)
    .some(({ start }, index) => start < (occurrences[index]?.end ?? start));
}

/** Plans a new series, or an edit of an occurrence and the following ones. */
export function planSeries(
  context: DatabaseContext,
  edit: ShiftEdit,
  requested: RecurrenceInput
): ShiftPlan {
  const fromDate = edit.input.start.date;
  const { previous, editableShifts, retainedDates } = readSeries(context, edit.storedShift);
  const isUntilChanged = requested.untilDate !== previous?.untilDate;
  if (isUntilChanged && requested.untilDate > getUntilDate(fromDate, MAX_RECURRENCE_MONTHS)) {
    return { ...EMPTY_PLAN, error: 'untilTooLate' };
  }

  const { recurrence, endedRecurrences } = resolveRecurrence(context, edit, requested, previous);
  const storedDates = editableShifts.map(({ startDate }) => startDate);
  const dates = listSeriesDates(recurrence, fromDate, previous, storedDates).filter(
    (date) => storedDates.includes(date) || !retainedDates.has(date)
  );
  if (dates.length === 0) return { ...EMPTY_PLAN, error: 'noOccurrences' };

  const occurrences = buildOccurrences(context, edit, dates, editableShifts).map((shift) => ({
    ...shift,
    seriesId: recurrence.id,
    detachedFromSeries: false,
  }));
  if (hasOverlappingOccurrences(occurrences)) return { ...EMPTY_PLAN, error: 'occurrencesOverlap' };

  const { uniqueShifts, ...conflicts } = readConflicts(context, occurrences, editableShifts);
  // Only a new series can be split.
  const splitCount = previous ? 1 : getSplitCount(edit.shift, edit.workplace);
  const { savedShifts, recurrences } =
    edit.request.shouldSplit && splitCount > 1
      ? splitSeries(context, edit, recurrence, uniqueShifts)
      : { savedShifts: uniqueShifts, recurrences: [recurrence] };
  const savedIds = new Set(savedShifts.map(({ id }) => id));
  const isEditedShiftSkipped = edit.storedShift !== undefined && !savedIds.has(edit.shift.id);
  return {
    ...conflicts,
    error: savedShifts.length === 0 || isEditedShiftSkipped ? 'duplicate' : null,
    savedShifts,
    deletedIds: editableShifts.map(({ id }) => id).filter((id) => !savedIds.has(id)),
    recurrences: [...endedRecurrences, ...recurrences],
    splitCount,
  };
}
