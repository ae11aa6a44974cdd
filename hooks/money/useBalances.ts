import { listBalanceShifts } from '~/database/queries/balanceShifts';
import { listMonthPayments } from '~/database/queries/payments';
import { addMonthsToMonth, listMonths, type Month } from '~/domain/dates';
import { type MonthBalance, sumBalances } from '~/domain/ledger/monthBalance';
import type { Cents } from '~/domain/money';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import type { DatabaseContext } from '~/services/databaseContext';
import { getReceivables, listBalances } from '~/services/ledger';
import { listPayslips, readPayslip } from '~/services/tax/payslips';

const HISTORY_MONTH_COUNT = 12;

export interface BalanceWithNet {
  balance: MonthBalance;
  estimatedNetCents: Cents | null;
}

function addEstimatedNet(context: DatabaseContext, balances: MonthBalance[]): BalanceWithNet[] {
  const payslips = listPayslips(context, balances);
  const netByBalance = new Map(payslips.map((payslip) => [payslip.balance, payslip.netCents]));
  return balances.map((balance) => ({
    balance,
    estimatedNetCents: netByBalance.get(balance) ?? null,
  }));
}

/** Returns the month's rows and totals. */
export function useMonthBalances(month: Month) {
  return useDatabaseQuery(['money', 'monthBalances', month], (context) => {
    const balances = listBalances(context, month);
    const visibleBalances = balances.filter(
      ({ workplace, status, forecastCents }) =>
        !workplace.archived || status !== 'empty' || forecastCents > 0
    );
    return { rows: addEstimatedNet(context, visibleBalances), totals: sumBalances(balances) };
  });
}

/** Returns the totals of the twelve months that end with `lastMonth`. */
export function useBalanceHistory(lastMonth: Month) {
  return useDatabaseQuery(['money', 'balanceHistory', lastMonth], (context) => {
    const firstMonth = addMonthsToMonth(lastMonth, 1 - HISTORY_MONTH_COUNT);
    const balances = listBalances(context, firstMonth, lastMonth);
    return listMonths(firstMonth, lastMonth).map((month) => ({
      month,
      totals: sumBalances(balances.filter((balance) => balance.month === month)),
    }));
  });
}

export function useReceivables() {
  return useDatabaseQuery(['money', 'receivables'], (context) => {
    const { balances, receivableCents, overdueCents } = getReceivables(context);
    return { rows: addEstimatedNet(context, balances), receivableCents, overdueCents };
  });
}

/** Returns one balance with the records behind it, or null for an unknown workplace. */
export function useBalanceDetail(workplaceId: string | undefined, month: Month) {
  return useDatabaseQuery(['money', 'balanceDetail', workplaceId, month], (context) => {
    const balance = listBalances(context, month).find((row) => row.workplace.id === workplaceId);
    if (!balance) return null;
    return {
      balance,
      payslip: readPayslip(context, balance),
      shifts: listBalanceShifts(context.database, balance),
      payments: listMonthPayments(context.database, balance.workplace.id, month),
    };
  });
}
