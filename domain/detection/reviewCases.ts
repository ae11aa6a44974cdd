import { HOUR_MS, type Instant, MINUTE_MS } from '~/domain/dates';
import { canMergeShifts } from '~/domain/detection/mergeShifts';
import { coversHalf } from '~/domain/detection/plannedShifts';
import type { ReviewReason } from '~/domain/detection/reviewReason';
import {
  type BoundedShift,
  findOverlappingShift,
  findPreviousShift,
  getExpectedEnd,
  hasEnd,
  type Interval,
  removeOverrun,
} from '~/domain/detection/shiftTimes';
import { getSplitCount, splitIntoWindows } from '~/domain/detection/split';
import { MAX_BREAK_MS, MAX_OPEN_MS } from '~/domain/detection/thresholds';
import { MAX_SHIFT_HOURS } from '~/domain/limits';
import { type Cents, sumCents } from '~/domain/money';
import { priceShift } from '~/domain/shifts/pricing';
import type { ShiftData } from '~/domain/shifts/shift';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';

/** The last two kinds follow from the time alone, so they are not stored. */
type ReviewKind = ReviewReason | 'openTooLong' | 'missedPlannedShift';

export type ReviewAnswer =
  | 'confirm'
  | 'discard'
  | 'merge'
  | 'keepBoth'
  | 'keep'
  | 'setEnd'
  | 'split'
  | 'keepOpen'
  | 'worked'
  | 'didNotWork';

export interface ReviewCase {
  kind: ReviewKind;
  shift: ShiftData;
  workplace: WorkplaceWithTerms;
  /** The likeliest answer first. */
  answers: ReviewAnswer[];
  /** The times that `setEnd` and `worked` store. */
  suggestedTimes: Interval;
  /** The shift's amount as stored; for an open shift, its amount with the suggested times. */
  amountCents: Cents;
  split?: { partCount: number; totalCents: Cents };
  previousShift?: BoundedShift;
  overlappingShift?: ShiftData;
}

export function isOpenTooLong(shift: ShiftData, now: Instant): boolean {
  const deadline = shift.start + MAX_OPEN_MS;
  return shift.status === 'open' && now >= deadline && (shift.reviewedAt ?? 0) < deadline;
}

export function getReviewKind(
  shift: ShiftData,
  openShifts: readonly ShiftData[],
  now: Instant
): ReviewKind | null {
  if (shift.transferredTo !== null) return null;
  if (!hasEnd(shift)) {
    if (isOpenTooLong(shift, now)) return 'openTooLong';
    return shift.reviewReason === 'missingArrival' ? null : shift.reviewReason;
  }
  if (shift.status === 'closed') return shift.reviewReason;

  const isTakenOnClose = openShifts.some(
    ({ workplaceId, start }) =>
      workplaceId === shift.workplaceId && coversHalf({ start, end: now }, shift)
  );
  return shift.end <= now && !isTakenOnClose ? 'missedPlannedShift' : null;
}

interface ReviewInput {
  kind: ReviewKind;
  shift: ShiftData;
  workplace: WorkplaceWithTerms;
  nearbyShifts: readonly ShiftData[];
  now: Instant;
}

/** An open shift probably ended at its expected end, or when the next one began elsewhere. */
function suggestTimes({ shift, workplace, nearbyShifts, now }: ReviewInput): Interval {
  if (hasEnd(shift)) return removeOverrun(shift, workplace);
  const laterStarts = nearbyShifts
    .filter((other) => other.status !== 'planned' && other.start > shift.start + MINUTE_MS)
    .map((other) => other.start);
  const departures = shift.reviewReason === 'missingExit' ? laterStarts : [];
  const end = Math.min(getExpectedEnd(shift, workplace), now, ...departures);
  return { start: shift.start, end: Math.max(end, shift.start + MINUTE_MS) };
}

function priceSplit(shift: ShiftData, workplace: WorkplaceWithTerms): ReviewCase['split'] {
  if (getSplitCount(shift, workplace) < 2) return undefined;
  const parts = splitIntoWindows(shift, workplace, () => shift.id);
  const totalCents = sumCents(parts.map((part) => priceShift(part, workplace).amountCents));
  return { partCount: parts.length, totalCents };
}

function listAnswers(reviewCase: Omit<ReviewCase, 'answers'>): ReviewAnswer[] {
  const { kind, shift, split, previousShift } = reviewCase;
  switch (kind) {
    case 'shortDuration':
      return ['discard', 'confirm'];
    case 'overlap':
      return ['confirm', 'discard'];
    case 'followsPreviousShift':
      return previousShift && canMergeShifts(previousShift, shift)
        ? ['merge', 'keepBoth', 'discard']
        : ['confirm', 'discard'];
    case 'lateExit': {
      if (hasEnd(shift) && shift.end - shift.start > MAX_SHIFT_HOURS * HOUR_MS) {
        return ['setEnd', 'discard'];
      }
      const answers: ReviewAnswer[] = split ? ['split', 'keep', 'setEnd'] : ['setEnd', 'keep'];
      return shift.needsConfirmation ? [...answers, 'discard'] : answers;
    }
    case 'openTooLong':
    case 'missingExit':
    case 'detectionStopped':
      return ['setEnd', 'keepOpen'];
    case 'missingArrival':
    case 'missedPlannedShift':
      return ['worked', 'didNotWork'];
  }
}

export function describeReviewCase(input: ReviewInput): ReviewCase {
  const { kind, shift, workplace, nearbyShifts } = input;
  const suggestedTimes = suggestTimes(input);
  const previousShift = findPreviousShift(nearbyShifts, workplace.id, shift.start);
  const isAfterBreak = previousShift && shift.start - previousShift.end <= MAX_BREAK_MS;
  const pricedShift = kind === 'lateExit' ? shift : { ...shift, ...suggestedTimes };
  const details = {
    kind,
    shift,
    workplace,
    suggestedTimes,
    amountCents: priceShift(pricedShift, workplace).amountCents,
    split: kind === 'lateExit' ? priceSplit(shift, workplace) : undefined,
    previousShift: isAfterBreak ? previousShift : undefined,
    overlappingShift: hasEnd(shift) ? findOverlappingShift(shift, nearbyShifts) : undefined,
  };
  return { ...details, answers: listAnswers(details) };
}

/** "All worked" leaves out a planned shift during which the user worked another. */
export function isPlainMissedShift({ kind, overlappingShift }: ReviewCase): boolean {
  return kind === 'missedPlannedShift' && overlappingShift === undefined;
}
