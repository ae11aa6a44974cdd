import type { Payment } from '~/database/schema';
import type { Month } from '~/domain/dates';
import type { MonthBalance } from '~/domain/ledger/monthBalance';
import { subtractCents, sumCents } from '~/domain/money';
import {
  createPaymentTarget,
  getSettledCents,
  type PaymentTarget,
} from '~/domain/payments/allocation';
import type { DatabaseContext } from '~/services/databaseContext';
import { getBalance, listAllBalances } from '~/services/ledger';
import { listPayslips } from '~/services/tax/payslips';

function excludePayment(balance: MonthBalance, payment: Payment): MonthBalance {
  if (payment.workplaceId !== balance.workplace.id || payment.month !== balance.month) {
    return balance;
  }
  return {
    ...balance,
    receivedCents: subtractCents(balance.receivedCents, payment.amountCents),
    pendingCents: sumCents([balance.pendingCents, getSettledCents(payment)]),
  };
}

/**
 * Returns `month` and the workplace's other months that have a pending amount, oldest first.
 * With `editedPayment`, returns only `month`, as it would be without that payment.
 */
export function listPaymentTargets(
  context: DatabaseContext,
  workplaceId: string,
  month: Month,
  editedPayment?: Payment
): PaymentTarget[] {
  const isOtherDebt = (other: MonthBalance) =>
    other.workplace.id === workplaceId && other.month !== month && other.pendingCents > 0;
  const balance = getBalance(context, workplaceId, month);
  const balances = editedPayment
    ? [excludePayment(balance, editedPayment)]
    : [balance, ...listAllBalances(context).filter(isOtherDebt)];

  const payslips = listPayslips(context, balances);
  const netByMonth = new Map(payslips.map((payslip) => [payslip.balance.month, payslip.netCents]));
  return balances
    .map((row) => createPaymentTarget(row, netByMonth.get(row.month) ?? null))
    .sort((left, right) => (left.month < right.month ? -1 : 1));
}
