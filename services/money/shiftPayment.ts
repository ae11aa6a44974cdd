import { findLinkedPayment, listMonthPayments } from '~/database/queries/payments';
import { getShift } from '~/database/queries/shifts';
import { type Payment, payments } from '~/database/schema';
import { upsertRows } from '~/database/upsertRows';
import { getMonthOfDate } from '~/domain/dates';
import { type Cents, minCents, subtractCents, ZERO_CENTS } from '~/domain/money';
import { isCountedShift, type Shift } from '~/domain/shifts/shift';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { getBalance } from '~/services/ledger';
import { deletePayment, restorePayment } from '~/services/money/payments';

export type ShiftPaymentState =
  /** The shift is not counted, or its month expects nothing. */
  | { kind: 'notPayable' }
  | { kind: 'linked'; payment: Payment }
  | { kind: 'monthSettled' }
  /** The shift has no amount of its own, as under a salary. */
  | { kind: 'paidWithMonth' }
  | { kind: 'unpaid'; amountCents: Cents; unlinkedPayments: Payment[] };

export function readShiftPaymentState(context: DatabaseContext, shift: Shift): ShiftPaymentState {
  const payment = findLinkedPayment(context.database, shift.id);
  if (payment) return { kind: 'linked', payment };
  if (!isCountedShift(shift)) return { kind: 'notPayable' };

  const month = getMonthOfDate(shift.startDate);
  const { status, pendingCents } = getBalance(context, shift.workplaceId, month);
  if (status === 'empty') return { kind: 'notPayable' };
  if (pendingCents <= 0) return { kind: 'monthSettled' };
  if (shift.amountCents === 0) return { kind: 'paidWithMonth' };

  return {
    kind: 'unpaid',
    amountCents: minCents(shift.amountCents, pendingCents),
    unlinkedPayments: listMonthPayments(context.database, shift.workplaceId, month).filter(
      ({ shiftId, amountCents }) => shiftId === null && amountCents > 0
    ),
  };
}

function createLinkedPayment({ createId, today }: DatabaseContext, shift: Shift): Payment {
  return {
    id: createId(),
    workplaceId: shift.workplaceId,
    shiftId: shift.id,
    predatesLink: false,
    month: getMonthOfDate(shift.startDate),
    amountCents: shift.amountCents,
    withheldCents: ZERO_CENTS,
    writtenOffCents: ZERO_CENTS,
    receivedOn: today,
  };
}

/** Creates the shift's payment, capped at the month's pending amount. Does nothing once paid. */
export function markShiftPaid(context: DatabaseContext, shiftId: string): void {
  const shift = getShift(context.database, shiftId);
  const state = readShiftPaymentState(context, shift);
  if (state.kind !== 'unpaid') return;
  const payment = { ...createLinkedPayment(context, shift), amountCents: state.amountCents };
  upsertRows(context.database, payments, [payment]);
}

/**
 * Marks the shift paid by a payment that is already recorded, changing no total. A payment larger
 * than the shift's amount is divided, so that its other part can cover another shift.
 */
export function linkPaymentToShift(
  context: DatabaseContext,
  shiftId: string,
  paymentId: string
): void {
  const shift = getShift(context.database, shiftId);
  const state = readShiftPaymentState(context, shift);
  if (state.kind !== 'unpaid') return;
  const payment = state.unlinkedPayments.find(({ id }) => id === paymentId);
  if (!payment) throw new Error(`no unlinked payment of the shift's month has id ${paymentId}`);

  const surplusCents = subtractCents(payment.amountCents, shift.amountCents);
  const { receivedOn } = payment;
  const rows =
    surplusCents > 0
      ? [
          { ...payment, amountCents: surplusCents },
          { ...createLinkedPayment(context, shift), receivedOn, predatesLink: true },
        ]
      : [{ ...payment, shiftId, predatesLink: true }];
  upsertRows(context.database, payments, rows);
}

/** Deletes the payment that marking created. One that was recorded on its own is only unlinked. */
export function unmarkShiftPaid(context: DatabaseContext, shiftId: string): Undo {
  const payment = findLinkedPayment(context.database, shiftId);
  if (!payment) return () => {};
  if (!payment.predatesLink) return deletePayment(context, payment.id);
  upsertRows(context.database, payments, [{ ...payment, shiftId: null, predatesLink: false }]);
  return (undoContext) => restorePayment(undoContext, payment);
}
