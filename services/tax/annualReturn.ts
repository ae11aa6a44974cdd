import { getProfile } from '~/database/queries/profile';
import { addMonthsToMonth } from '~/domain/dates';
import { MAX_PAYMENT_DELAY_MONTHS } from '~/domain/limits';
import {
  type AnnualReturn,
  calculateAnnualReturn,
  findAnnualTable,
} from '~/domain/tax/annualReturn';
import type { DatabaseContext } from '~/services/databaseContext';
import { listBalances } from '~/services/ledger';
import { listPayslips } from '~/services/tax/payslips';
import { listTaxTables } from '~/services/tax/taxTables';

/**
 * Estimates the return from the payslips due in `year`. Salaries are projected to the end of the
 * year, because the annual table applied to part of a year would promise a false refund.
 */
export function readAnnualReturn(
  context: DatabaseContext,
  year: number
): AnnualReturn | 'noTable' | 'noIncome' {
  const { database } = context;
  const tables = listTaxTables(database);
  const annualTable = findAnnualTable(tables, year);
  if (!annualTable) return 'noTable';

  const firstWorkMonth = addMonthsToMonth(`${year}-01`, -MAX_PAYMENT_DELAY_MONTHS);
  const balances = listBalances({ database, today: `${year}-12-31` }, firstWorkMonth, `${year}-12`);
  const payslips = listPayslips(
    context,
    balances.filter((balance) => balance.dueDate.startsWith(`${year}-`))
  );
  const dependentCount = getProfile(database).dependents;
  return calculateAnnualReturn({ payslips, dependentCount, annualTable }, tables) ?? 'noIncome';
}
