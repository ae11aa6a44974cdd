import { addMonthsToMonth, getMonthOfDate, listMonths, type Month } from '~/domain/dates';
import { sumBalances } from '~/domain/ledger/monthBalance';
import type { Receivables } from '~/domain/ledger/receivables';
import type { DatabaseContext } from '~/services/databaseContext';
import { listBalances } from '~/services/ledger';
import type { WidgetSnapshot } from '~/types/widget';

const FUTURE_MONTH_COUNT = 3;

/**
 * Returns the current month's snapshot, then what each following month will show if nothing is
 * recorded until then. A salary joins the receivable amount when its month starts.
 */
export function listWidgetSnapshots(
  { database, now, today }: DatabaseContext,
  receivables: Receivables
): WidgetSnapshot[] {
  const currentMonth = getMonthOfDate(today);
  const lastMonth = addMonthsToMonth(currentMonth, FUTURE_MONTH_COUNT);
  const projections = listBalances({ database, today: `${lastMonth}-01` }, currentMonth, lastMonth);

  function createSnapshot(month: Month): WidgetSnapshot {
    const { counted } = sumBalances(projections.filter((balance) => balance.month === month));
    const { pendingCents } = sumBalances([
      ...projections.filter((balance) => balance.month <= month),
      ...receivables.balances.filter(
        (balance) => balance.month < currentMonth || balance.month > month
      ),
    ]);
    return {
      month,
      hours: Math.round(counted.countedMinutes / 6) / 10,
      shiftsDone: counted.shiftCount,
      receivableCents: pendingCents,
      updatedAt: now,
    };
  }

  return listMonths(currentMonth, lastMonth).map(createSnapshot);
}
