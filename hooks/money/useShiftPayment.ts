import { findShift } from '~/database/queries/shifts';
import type { Shift } from '~/domain/shifts/shift';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { readShiftPaymentState, type ShiftPaymentState } from '~/services/money/shiftPayment';

export function useShiftPaymentState({ id }: Shift): ShiftPaymentState {
  return useDatabaseQuery(['shiftPayment', id], (context): ShiftPaymentState => {
    const shift = findShift(context.database, id);
    return shift ? readShiftPaymentState(context, shift) : { kind: 'notPayable' };
  });
}

/** A shift is paid when it has a linked payment or its month has nothing pending. */
export function useIsShiftPaid(shift: Shift): boolean {
  const { kind } = useShiftPaymentState(shift);
  return kind === 'linked' || kind === 'monthSettled';
}
