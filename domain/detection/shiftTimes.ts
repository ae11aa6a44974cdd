import { getMonthOfDate, HOUR_MS, type Instant } from '~/domain/dates';
import { OVERLAP_TOLERANCE_MS, OVERRUN_TOLERANCE_MS } from '~/domain/detection/thresholds';
import type { ShiftData } from '~/domain/shifts/shift';
import { toLocalDate } from '~/domain/timeZones';
import {
  getWindowHours,
  isFlatPay,
  type PayTerms,
  selectTerms,
} from '~/domain/workplaces/payTerms';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';

export interface Interval {
  start: Instant;
  end: Instant;
}

/** A planned or closed shift. */
export type BoundedShift = ShiftData & Interval;

export function hasEnd<Row extends { end: Instant | null }>(row: Row): row is Row & Interval {
  return row.end !== null;
}

/** Negative for intervals with a gap between them. */
export function getOverlapMs(left: Interval, right: Interval): number {
  return Math.min(left.end, right.end) - Math.max(left.start, right.start);
}

function getShiftTerms(shift: { start: Instant }, workplace: WorkplaceWithTerms): PayTerms {
  return selectTerms(workplace.terms, getMonthOfDate(toLocalDate(shift.start, workplace.timeZone)));
}

/** An amount override makes one shift's pay flat under any terms. */
export function hasFlatPay(shift: ShiftData, workplace: WorkplaceWithTerms): boolean {
  return shift.amountOverrideCents !== null || isFlatPay(getShiftTerms(shift, workplace));
}

export function getWindowMs(shift: { start: Instant }, workplace: WorkplaceWithTerms): number {
  return getWindowHours(getShiftTerms(shift, workplace)) * HOUR_MS;
}

/** Returns the planned end, or else the start plus one window. Always later than the start. */
export function getExpectedEnd(shift: ShiftData, workplace: WorkplaceWithTerms): Instant {
  const { start, plannedEnd } = shift;
  if (plannedEnd !== null && plannedEnd > start) return plannedEnd;
  return start + getWindowMs(shift, workplace);
}

/** Replaces a late end, or a detected early start, with the expected time. */
export function removeOverrun(shift: BoundedShift, workplace: WorkplaceWithTerms): Interval {
  const expectedStart = shift.plannedStart ?? shift.start;
  const expectedEnd = getExpectedEnd(shift, workplace);
  const isEarly =
    !shift.startTyped &&
    expectedStart - shift.start > OVERRUN_TOLERANCE_MS &&
    expectedStart < shift.end;
  const isLate = shift.end - expectedEnd > OVERRUN_TOLERANCE_MS;
  return { start: isEarly ? expectedStart : shift.start, end: isLate ? expectedEnd : shift.end };
}

export function listClosedShifts(shifts: readonly ShiftData[], workplaceId: string) {
  return shifts
    .filter(hasEnd)
    .filter((shift) => shift.workplaceId === workplaceId && shift.status === 'closed');
}

/** Returns the closed shift at the workplace that ended last by `instant`. */
export function findPreviousShift(
  shifts: readonly ShiftData[],
  workplaceId: string,
  instant: Instant
): BoundedShift | undefined {
  return listClosedShifts(shifts, workplaceId)
    .filter((shift) => shift.end <= instant)
    .sort((left, right) => left.end - right.end)
    .pop();
}

/** Ignores planned shifts, and open shifts that the user is known to have left. */
export function findOverlappingShift(
  shift: BoundedShift,
  shifts: readonly ShiftData[]
): ShiftData | undefined {
  return shifts.find(
    (other) =>
      other.id !== shift.id &&
      other.status !== 'planned' &&
      other.reviewReason !== 'missingExit' &&
      getOverlapMs(shift, { start: other.start, end: other.end ?? Infinity }) > OVERLAP_TOLERANCE_MS
  );
}
