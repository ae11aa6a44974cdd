import { type Instant, MINUTE_MS } from '~/domain/dates';
import { coversHalf } from '~/domain/detection/plannedShifts';
import { getOverlapMs, type Interval } from '~/domain/detection/shiftTimes';
import type { ShiftData } from '~/domain/shifts/shift';

/** An open shift lasts until now, or until its planned end if that is later. */
export function toInterval({ start, end, plannedEnd }: ShiftData, now: Instant): Interval {
  return { start, end: end ?? Math.max(now, plannedEnd ?? now, start + MINUTE_MS) };
}

export interface Conflicts {
  /** The stored shifts that overlap one of `uniqueShifts`. */
  overlaps: ShiftData[];
  /** For each rejected shift, the stored shift that it repeats. */
  duplicates: ShiftData[];
  uniqueShifts: ShiftData[];
}

/** Two shifts at one workplace are duplicates when they share half of the shorter one. */
export function findConflicts(
  shifts: readonly ShiftData[],
  storedShifts: readonly ShiftData[],
  now: Instant
): Conflicts {
  const storedIntervals = storedShifts.map((shift) => ({ shift, ...toInterval(shift, now) }));
  const overlaps = new Set<ShiftData>();
  const duplicates: ShiftData[] = [];

  const uniqueShifts = shifts.filter((shift) => {
    const interval = toInterval(shift, now);
    const matches = storedIntervals.filter((other) => getOverlapMs(interval, other) >= MINUTE_MS);
    const duplicate = matches.find(
      (other) =>
        other.shift.workplaceId === shift.workplaceId &&
        (coversHalf(interval, other) || coversHalf(other, interval))
    );
    if (duplicate) duplicates.push(duplicate.shift);
    else matches.forEach((other) => overlaps.add(other.shift));
    return !duplicate;
  });
  return { overlaps: [...overlaps], duplicates, uniqueShifts };
}
