import { type Instant, MINUTE_MS } from '~/domain/dates';
import type { ShiftData } from '~/domain/shifts/shift';

type Interval = Pick<ShiftData, 'start' | 'end' | 'plannedEnd'>;

/** An open shift lasts until now, or until its planned end if that is later. */
export function getEffectiveEnd(shift: Interval, now: Instant): Instant {
  return shift.end ?? Math.max(now, shift.plannedEnd ?? now, shift.start + MINUTE_MS);
}

function getOverlapMs(left: Interval, right: Interval, now: Instant): number {
  const end = Math.min(getEffectiveEnd(left, now), getEffectiveEnd(right, now));
  return end - Math.max(left.start, right.start);
}

export function isOverlapping(left: Interval, right: Interval, now: Instant): boolean {
  return getOverlapMs(left, right, now) >= MINUTE_MS;
}

/** Two shifts at one workplace are the same shift when they share half of the shorter one. */
export function isDuplicate(left: ShiftData, right: ShiftData, now: Instant): boolean {
  if (left.workplaceId !== right.workplaceId) return false;
  const durations = [left, right].map((shift) => getEffectiveEnd(shift, now) - shift.start);
  return getOverlapMs(left, right, now) * 2 >= Math.min(...durations);
}
