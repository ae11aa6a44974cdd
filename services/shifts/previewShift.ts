import { sumShiftTotals } from '~/domain/ledger/monthBalance';
import { priceShift } from '~/domain/shifts/pricing';
import type { DatabaseContext } from '~/services/databaseContext';
import { planShift, resolveRequest } from '~/services/shifts/planShift';
import type { ShiftRequest } from '~/services/shifts/shiftPlan';

export type ShiftPreview = ReturnType<typeof previewShift>;

/** Summarizes the result of `saveShift` for the form. */
export function previewShift(context: DatabaseContext, request: ShiftRequest) {
  const edit = resolveRequest(context, request);
  const { error, savedShifts, overlaps, duplicates, splitCount } = planShift(context, edit);
  const prices = savedShifts.map((shift) => priceShift(shift, edit.workplace));
  const pastShifts = savedShifts.filter(({ end }) => end !== null && end <= context.now);
  return {
    error,
    overlaps,
    duplicates,
    splitCount,
    status: edit.shift.status,
    firstPrice: prices[0],
    lastPrice: prices[prices.length - 1],
    totals: sumShiftTotals(prices.map((price) => ({ ...price, shiftCount: 1 }))),
    pastCount: pastShifts.length,
  };
}
