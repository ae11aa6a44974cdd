import { and, between, eq, inArray, isNull, lt } from 'drizzle-orm';

import { listOpenShifts } from '~/database/queries/shifts';
import { shifts } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import { HOUR_MS, type Instant } from '~/domain/dates';
import { REVIEW_REASONS } from '~/domain/detection/reviewReason';
import { MAX_SHIFT_HOURS } from '~/domain/limits';
import type { Shift } from '~/domain/shifts/shift';

const MAX_SHIFT_MS = MAX_SHIFT_HOURS * HOUR_MS;

const compareByStart = (left: Shift, right: Shift) => left.start - right.start;

export function findOpenShift(database: AppDatabase, workplaceId: string): Shift | undefined {
  return listOpenShifts(database).find((shift) => shift.workplaceId === workplaceId);
}

/**
 * Returns the open shifts, and those that end within one maximum shift length of the interval,
 * earliest first. Transferred shifts are left out.
 */
export function listNearbyShifts(database: AppDatabase, from: Instant, to: Instant): Shift[] {
  const boundedShifts = database
    .select()
    .from(shifts)
    .where(
      and(between(shifts.end, from - MAX_SHIFT_MS, to + MAX_SHIFT_MS), isNull(shifts.transferredTo))
    )
    .all();
  return [...boundedShifts, ...listOpenShifts(database)].sort(compareByStart);
}

/** Returns every shift that may need a review, earliest first. */
export function listReviewCandidates(database: AppDatabase, now: Instant): Shift[] {
  const flaggedShifts = database
    .select()
    .from(shifts)
    .where(inArray(shifts.reviewReason, REVIEW_REASONS))
    .all()
    .filter((shift) => shift.status === 'closed');
  const startedPlannedShifts = database
    .select()
    .from(shifts)
    .where(and(eq(shifts.status, 'planned'), lt(shifts.start, now), isNull(shifts.transferredTo)))
    .all();
  return [...flaggedShifts, ...startedPlannedShifts, ...listOpenShifts(database)].sort(
    compareByStart
  );
}
