import { prepareOnce } from '~/database/prepareOnce';
import { readMonthActivity } from '~/database/queries/monthActivity';
import { listWorkplaces } from '~/database/queries/workplaces';
import { payItems } from '~/database/schema';
import { getMonthOfDate, listMonths, type Month } from '~/domain/dates';
import {
  calculateMonthBalance,
  type MonthBalance,
  NO_ACTIVITY,
} from '~/domain/ledger/monthBalance';
import { type Receivables, summarizeReceivables } from '~/domain/ledger/receivables';
import type { DatabaseContext } from '~/services/databaseContext';

type LedgerContext = Pick<DatabaseContext, 'database' | 'today'>;

const getPayItemsQuery = prepareOnce((database) => database.select().from(payItems).prepare());

function readLedger({ database, today }: LedgerContext, fromMonth: Month, toMonth: Month) {
  const workplaces = listWorkplaces(database);
  const items = getPayItemsQuery(database).all();
  const activityByMonth = readMonthActivity(database, fromMonth, toMonth);

  const calculateBalances = (month: Month) =>
    workplaces.map((workplace) =>
      calculateMonthBalance({
        workplace,
        month,
        activity: activityByMonth.get(month)?.get(workplace.id) ?? NO_ACTIVITY,
        payItems: items.filter((item) => item.workplaceId === workplace.id),
        today,
      })
    );
  return { workplaces, items, activityByMonth, calculateBalances };
}

/** Returns one balance per month and workplace, archived and empty ones included. */
export function listBalances(
  context: LedgerContext,
  fromMonth: Month,
  toMonth = fromMonth
): MonthBalance[] {
  const { calculateBalances } = readLedger(context, fromMonth, toMonth);
  return listMonths(fromMonth, toMonth).flatMap(calculateBalances);
}

export function getBalance(
  context: LedgerContext,
  workplaceId: string,
  month: Month
): MonthBalance {
  const balance = listBalances(context, month).find((row) => row.workplace.id === workplaceId);
  if (!balance) throw new Error(`no workplace has id ${workplaceId}`);
  return balance;
}

/** Returns the balances of every month that has, or can have, an amount. Oldest first. */
export function listAllBalances(context: LedgerContext): MonthBalance[] {
  const ledger = readLedger(context, '0000-01', '9999-12');
  const currentMonth = getMonthOfDate(context.today);
  const datedRows = [...ledger.workplaces.flatMap((row) => row.terms), ...ledger.items];
  const [firstMonth = currentMonth] = datedRows.map((row) => row.validFromMonth).sort();
  const months = new Set([
    ...listMonths(firstMonth, currentMonth),
    ...ledger.activityByMonth.keys(),
  ]);
  return [...months].sort().flatMap(ledger.calculateBalances);
}

export function getReceivables(context: LedgerContext): Receivables {
  return summarizeReceivables(listAllBalances(context));
}
