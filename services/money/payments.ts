import { eq } from 'drizzle-orm';

import { findLinkedPayment } from '~/database/queries/payments';
import { findShift } from '~/database/queries/shifts';
import { type Payment, payments } from '~/database/schema';
import { upsertRows } from '~/database/upsertRows';
import type { LocalDate } from '~/domain/dates';
import { type Allocation, getSettledCents } from '~/domain/payments/allocation';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { findRecord } from '~/services/money/records';

interface Deposit {
  workplaceId: string;
  receivedOn: LocalDate;
  allocations: readonly Omit<Allocation, 'remainderCents'>[];
}

function listPaymentValues({ workplaceId, receivedOn, allocations }: Deposit) {
  return allocations
    .filter((allocation) => getSettledCents(allocation) > 0)
    .map(({ month, amountCents, withheldCents, writtenOffCents }) => ({
      workplaceId,
      receivedOn,
      month,
      amountCents,
      withheldCents,
      writtenOffCents,
    }));
}

/** Stores one payment for each month that the deposit affects. */
export function recordDeposit({ database, createId }: DatabaseContext, deposit: Deposit): void {
  const rows = listPaymentValues(deposit).map((values) => ({ ...values, id: createId() }));
  upsertRows(database, payments, rows);
}

/** `deposit` has one allocation. A payment moved to another workplace or month loses its shift. */
export function updatePayment({ database }: DatabaseContext, id: string, deposit: Deposit): void {
  const payment = findRecord(database, payments, id);
  const [values] = listPaymentValues(deposit);
  if (!payment) throw new Error(`no payment has id ${id}`);
  if (!values) throw new Error('deposit must allocate a positive amount');
  const isMoved = values.workplaceId !== payment.workplaceId || values.month !== payment.month;
  const link = isMoved ? { shiftId: null, predatesLink: false } : {};
  upsertRows(database, payments, [{ ...payment, ...values, ...link }]);
}

/** Stores `payment` as it was, but unlinked if its shift is gone or has another payment by now. */
export function restorePayment({ database }: DatabaseContext, payment: Payment): void {
  const { shiftId, id } = payment;
  const canLink =
    shiftId !== null &&
    findShift(database, shiftId) !== undefined &&
    (findLinkedPayment(database, shiftId)?.id ?? id) === id;
  upsertRows(database, payments, [{ ...payment, shiftId: canLink ? shiftId : null }]);
}

export function deletePayment({ database }: DatabaseContext, id: string): Undo {
  const payment = findRecord(database, payments, id);
  database.delete(payments).where(eq(payments.id, id)).run();
  return (context) => {
    if (payment) restorePayment(context, payment);
  };
}
