import { listNearbyShifts, listReviewCandidates } from '~/database/queries/detectionShifts';
import { listWorkplaces } from '~/database/queries/workplaces';
import { describeReviewCase, getReviewKind, type ReviewCase } from '~/domain/detection/reviewCases';
import type { DatabaseContext } from '~/services/databaseContext';

type PendingReview = Pick<ReviewCase, 'kind' | 'shift' | 'workplace'>;

function listPendingReviews({ database, now }: DatabaseContext): PendingReview[] {
  const workplaces = listWorkplaces(database);
  const candidates = listReviewCandidates(database, now);
  const openShifts = candidates.filter((shift) => shift.status === 'open');

  return candidates.flatMap((shift) => {
    const workplace = workplaces.find(({ id }) => id === shift.workplaceId);
    const kind = getReviewKind(shift, openShifts, now);
    // A downgrade suspends the plan. Archiving by hand leaves only the shifts planned before it.
    const isSuspendedPlan = kind === 'missedPlannedShift' && workplace?.archivedByDowngrade;
    return workplace && kind && !isSuspendedPlan ? [{ kind, shift, workplace }] : [];
  });
}

export function countReviewCases(context: DatabaseContext): number {
  return listPendingReviews(context).length;
}

function describePendingReview({ database, now }: DatabaseContext, review: PendingReview) {
  const nearbyShifts = listNearbyShifts(database, review.shift.start, review.shift.end ?? now);
  return describeReviewCase({ ...review, nearbyShifts, now });
}

/** Returns one case per shift that awaits an answer, earliest first. */
export function listReviewCases(context: DatabaseContext): ReviewCase[] {
  return listPendingReviews(context).map((review) => describePendingReview(context, review));
}

export function getReviewCase(context: DatabaseContext, shiftId: string): ReviewCase {
  const review = listPendingReviews(context).find(({ shift }) => shift.id === shiftId);
  if (!review) throw new Error(`shift ${shiftId} awaits no review`);
  return describePendingReview(context, review);
}
