import { sumQuantities } from '~/domain/procedures/portfolio';
import { priceShift } from '~/domain/shifts/pricing';
import type { Shift } from '~/domain/shifts/shift';
import { getShiftState } from '~/domain/shifts/shiftState';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useIsShiftPaid } from '~/hooks/money/useShiftPayment';
import { useShiftProcedures } from '~/hooks/shifts/useProcedures';

const STATUSES = {
  paid: { labelKey: 'shifts.paid', tone: 'success' },
  receivable: { labelKey: 'shifts.receivable', tone: 'neutral' },
  worked: { labelKey: 'shifts.state.worked', tone: 'neutral' },
  planned: { labelKey: 'shifts.state.planned', tone: 'neutral' },
  open: { labelKey: 'shifts.state.open', tone: 'primary' },
  unconfirmed: { labelKey: 'shifts.state.unconfirmed', tone: 'warning' },
  transferred: { labelKey: 'shifts.state.transferred', tone: 'neutral' },
} as const;

/** What a shift's row and detail show besides its stored fields. */
export function useShiftSummary(shift: Shift, workplace: WorkplaceWithTerms) {
  const isPaid = useIsShiftPaid(shift);
  const procedures = useShiftProcedures(shift.id);
  const price = priceShift(shift, workplace);
  const state = getShiftState(shift);

  function getStatus() {
    if (state !== 'worked') return STATUSES[state];
    if (isPaid) return STATUSES.paid;
    return shift.amountCents > 0 ? STATUSES.receivable : STATUSES.worked;
  }

  return {
    price,
    status: getStatus(),
    isSalaried: price.reason.kind === 'includedInSalary',
    procedureCount: sumQuantities(procedures),
  };
}
