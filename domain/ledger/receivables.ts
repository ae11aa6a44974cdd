import type { LocalDate } from '~/domain/dates';
import { type MonthBalance, sumBalances } from '~/domain/ledger/monthBalance';
import type { Cents } from '~/domain/money';

export interface Receivables {
  /** Every balance with a positive pending amount, in ascending order of due date. */
  balances: MonthBalance[];
  receivableCents: Cents;
  overdueCents: Cents;
  /** The earliest due date that has not passed. */
  nextDueDate: LocalDate | null;
}

export function summarizeReceivables(allBalances: readonly MonthBalance[]): Receivables {
  const balances = allBalances
    .filter((balance) => balance.pendingCents > 0)
    .sort((left, right) => Date.parse(left.dueDate) - Date.parse(right.dueDate));
  const overdueBalances = balances.filter((balance) => balance.status === 'overdue');
  return {
    balances,
    receivableCents: sumBalances(balances).pendingCents,
    overdueCents: sumBalances(overdueBalances).pendingCents,
    nextDueDate: balances.find((balance) => balance.status === 'pending')?.dueDate ?? null,
  };
}
