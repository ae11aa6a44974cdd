import {
  addDaysToDate,
  countDaysBetween,
  DAY_MS,
  HOUR_MS,
  type Instant,
  type LocalDate,
} from '~/domain/dates';
import { EARLY_ARRIVAL_MS } from '~/domain/detection/thresholds';
import { MAX_SHIFT_HOURS } from '~/domain/limits';
import { createShiftData, type ShiftData, toPlannedShift } from '~/domain/shifts/shift';
import { type LocalDateTime, toInstant, toLocalDateTime } from '~/domain/timeZones';

/** What the user enters. Times are local to the workplace; a null `end` leaves the shift open. */
export interface ShiftInput extends Pick<
  ShiftData,
  'workplaceId' | 'kind' | 'notes' | 'amountOverrideCents'
> {
  start: LocalDateTime;
  end: LocalDateTime | null;
}

export type TimeError = 'endBeforeStart' | 'tooLong' | 'startInFuture' | 'endInFuture';

export function toShiftInput(shift: ShiftData, timeZone: string): ShiftInput {
  const { workplaceId, kind, notes, amountOverrideCents } = shift;
  return {
    workplaceId,
    kind,
    notes,
    amountOverrideCents,
    start: toLocalDateTime(shift.start, timeZone),
    end: shift.end === null ? null : toLocalDateTime(shift.end, timeZone),
  };
}

/** Returns the fields of `input` that differ from `original`. */
export function diffShiftInput(original: ShiftInput, input: ShiftInput): Partial<ShiftInput> {
  const keys = Object.keys(original) as (keyof ShiftInput)[];
  return Object.fromEntries(
    keys
      .filter((key) => JSON.stringify(original[key]) !== JSON.stringify(input[key]))
      .map((key) => [key, input[key]])
  );
}

/** Returns `candidate` when it displays as `local`, which preserves its seconds. */
function resolveInstant(local: LocalDateTime, candidate: Instant | null, timeZone: string) {
  if (candidate !== null) {
    const { date, time } = toLocalDateTime(candidate, timeZone);
    if (date === local.date && time === local.time) return candidate;
  }
  return toInstant(local, timeZone);
}

function resolveTimes(shift: Pick<ShiftData, 'start' | 'end'>, input: ShiftInput, zone: string) {
  return {
    start: resolveInstant(input.start, shift.start, zone),
    end: input.end && resolveInstant(input.end, shift.end, zone),
  };
}

/** A shift that has ended is worked; any other is planned. */
export function createShiftFromInput(
  id: string,
  input: ShiftInput,
  timeZone: string,
  now: Instant
): ShiftData {
  if (input.end === null) throw new Error('input.end is required for a new shift');
  const end = toInstant(input.end, timeZone);
  const shift = createShiftData({
    ...input,
    id,
    source: 'manual',
    status: 'closed',
    start: toInstant(input.start, timeZone),
    end,
    startTyped: true,
    endTyped: true,
    editedByUser: true,
  });
  return end > now ? toPlannedShift(shift) : shift;
}

/** The planned start selects the rate, so it must not outlive a move to another time. */
function keepsPlannedTimes(shift: ShiftData, edited: ShiftData): boolean {
  if (shift.plannedStart === null) return false;
  const toleranceMs = Math.max(EARLY_ARRIVAL_MS, Math.abs(shift.start - shift.plannedStart));
  return Math.abs(edited.start - shift.plannedStart) <= toleranceMs;
}

/** A planned shift stays planned, and a worked one becomes planned when it moves to the future. */
export function applyShiftInput(
  shift: ShiftData,
  input: ShiftInput,
  timeZone: string,
  now: Instant
): ShiftData {
  const edited = { ...shift, ...input, ...resolveTimes(shift, input, timeZone) };
  const isStartChanged = edited.start !== shift.start;
  const isEndChanged = edited.end !== shift.end;
  const isMovedToFuture = isStartChanged && edited.start > now && shift.status === 'closed';
  if (shift.status === 'planned' || isMovedToFuture) return toPlannedShift(edited);

  const isConfirmed = edited.end !== null && (isStartChanged || isEndChanged);
  return {
    ...edited,
    ...(keepsPlannedTimes(shift, edited) ? {} : { plannedStart: null, plannedEnd: null }),
    ...(isConfirmed ? { reviewReason: null, needsConfirmation: false, reviewedAt: now } : {}),
    status: edited.end === null ? 'open' : 'closed',
    startTyped: shift.startTyped || isStartChanged,
    endTyped: shift.endTyped || isEndChanged,
    editedByUser: true,
  };
}

/** Returns the instants of `shift`, entered as `input`, at the same local times from `date`. */
export function getTimesOnDate(
  shift: ShiftData,
  input: ShiftInput,
  date: LocalDate,
  timeZone: string
) {
  const dayCount = countDaysBetween(input.start.date, date);
  const candidates = {
    start: shift.start + dayCount * DAY_MS,
    end: shift.end === null ? null : shift.end + dayCount * DAY_MS,
  };
  const end = input.end && { ...input.end, date: addDaysToDate(input.end.date, dayCount) };
  return resolveTimes(candidates, { ...input, start: { ...input.start, date }, end }, timeZone);
}

export function findTimeError(shift: ShiftData, now: Instant): TimeError | null {
  if (shift.end !== null && shift.end <= shift.start) return 'endBeforeStart';
  if (shift.end !== null && shift.end - shift.start > MAX_SHIFT_HOURS * HOUR_MS) return 'tooLong';
  if (shift.status === 'planned') return null;
  if (shift.start > now) return 'startInFuture';
  return shift.end !== null && shift.end > now ? 'endInFuture' : null;
}
