import { getMonthOfDate, type Month } from '~/domain/dates';
import type { MonthBalance } from '~/domain/ledger/monthBalance';
import { type Cents, sumCents } from '~/domain/money';
import type { Payslip } from '~/domain/tax/payslip';
import { calculateCeilingExcess } from '~/domain/tax/sharedCeiling';
import type { DatabaseContext } from '~/services/databaseContext';
import { listBalances } from '~/services/ledger';
import { listPayslips } from '~/services/tax/payslips';
import { listTaxTables, readTaxTableDate } from '~/services/tax/taxTables';

interface MonthPayslips {
  /** The employee and public-post workplaces. An archived one is listed only while it has pay. */
  balances: MonthBalance[];
  payslips: Payslip[];
  /** True for a future month, whose salary and pay items are included although not yet expected. */
  isProjection: boolean;
  /** The month of the first table, when the month is earlier than that. */
  firstTableMonth: Month | null;
  ceilingExcessCents: Cents;
}

export function readMonthPayslips(context: DatabaseContext, month: Month): MonthPayslips {
  const { database } = context;
  const isProjection = month > getMonthOfDate(context.today);
  const today = isProjection ? `${month}-01` : context.today;
  const balances = listBalances({ database, today }, month).filter(
    ({ terms, workplace, expectedCents }) =>
      terms.contributionScheme !== null && (!workplace.archived || expectedCents > 0)
  );
  const payslips = listPayslips(context, balances);
  const excess = calculateCeilingExcess(payslips, listTaxTables(database));
  const tableMonth = getMonthOfDate(readTaxTableDate(database, `${month}-31`));
  return {
    balances,
    payslips,
    isProjection,
    firstTableMonth: tableMonth > month ? tableMonth : null,
    ceilingExcessCents: sumCents([excess.monthlyCents, excess.thirteenthSalaryCents]),
  };
}
