import { getWindowMs, hasEnd } from '~/domain/detection/shiftTimes';
import { EARLY_ARRIVAL_MS } from '~/domain/detection/thresholds';
import { type Cents, scaleCents, subtractCents } from '~/domain/money';
import type { ShiftData } from '~/domain/shifts/shift';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';

/** Returns round(duration ÷ window), at least 1. A shift can be split when this is 2 or more. */
export function getSplitCount(
  shift: Pick<ShiftData, 'start' | 'end'>,
  workplace: WorkplaceWithTerms
): number {
  if (shift.end === null) return 1;
  return Math.max(1, Math.round((shift.end - shift.start) / getWindowMs(shift, workplace)));
}

/** The shares of all indexes add up to `total`. */
function getShareCents(total: Cents, index: number, partCount: number): Cents {
  return subtractCents(
    scaleCents(total, index + 1, partCount),
    scaleCents(total, index, partCount)
  );
}

/** Each part is priced by its own start, so only a part that began on plan keeps the plan. */
function getPlannedTimes(part: ShiftData) {
  if (part.status === 'planned') return { plannedStart: part.start, plannedEnd: part.end };
  const { plannedStart, plannedEnd } = part;
  return plannedStart !== null && Math.abs(plannedStart - part.start) <= EARLY_ARRIVAL_MS
    ? { plannedStart, plannedEnd }
    : { plannedStart: null, plannedEnd: null };
}

/** Divides `shift` at whole windows from its start. The first part keeps its id and notes. */
export function splitIntoWindows(
  shift: ShiftData,
  workplace: WorkplaceWithTerms,
  createId: () => string
): ShiftData[] {
  const partCount = getSplitCount(shift, workplace);
  if (!hasEnd(shift) || partCount < 2) {
    throw new RangeError(`shift ${shift.id} must last at least 1.5 windows to be split`);
  }
  const windowMs = getWindowMs(shift, workplace);
  const isWorked = shift.status === 'closed';
  const { amountOverrideCents } = shift;

  return Array.from({ length: partCount }, (_, index) => {
    const part: ShiftData = {
      ...shift,
      ...(index > 0 && { id: createId(), notes: '' }),
      start: shift.start + index * windowMs,
      end: index === partCount - 1 ? shift.end : shift.start + (index + 1) * windowMs,
      amountOverrideCents:
        amountOverrideCents === null ? null : getShareCents(amountOverrideCents, index, partCount),
      detachedFromSeries: shift.seriesId !== null,
      endTyped: isWorked,
      editedByUser: isWorked,
      reviewReason: null,
      needsConfirmation: false,
    };
    return { ...part, ...getPlannedTimes(part) };
  });
}
