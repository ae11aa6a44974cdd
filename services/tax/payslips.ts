import { listBalanceShifts } from '~/database/queries/balanceShifts';
import { getProfile } from '~/database/queries/profile';
import type { AppDatabase } from '~/database/types';
import { type MonthBalance, sumBalances } from '~/domain/ledger/monthBalance';
import { type Cents, subtractCents, sumCents, ZERO_CENTS } from '~/domain/money';
import { isCountedShift } from '~/domain/shifts/shift';
import { calculatePayslip, type Payslip } from '~/domain/tax/payslip';
import { isPublicScheme } from '~/domain/tax/socialSecurity';
import type { DatabaseContext } from '~/services/databaseContext';
import { listTaxTables } from '~/services/tax/taxTables';

type PayslipContext = Pick<DatabaseContext, 'database'>;

/** Only a public scheme treats overtime differently, so other schemes skip the query. */
function readOvertimeCents(database: AppDatabase, balance: MonthBalance): Cents {
  const scheme = balance.terms.contributionScheme;
  if (!scheme || !isPublicScheme(scheme) || balance.counted.amountCents === 0) return ZERO_CENTS;
  const extraShifts = listBalanceShifts(database, balance).filter(
    (shift) => shift.kind === 'extra' && isCountedShift(shift)
  );
  return sumCents(extraShifts.map((shift) => shift.amountCents));
}

/** Returns the payslips of those `balances` that have one. */
export function listPayslips(
  { database }: PayslipContext,
  balances: readonly MonthBalance[]
): Payslip[] {
  const tables = listTaxTables(database);
  const dependentCount = getProfile(database).dependents;
  return balances.flatMap((balance) => {
    const overtimeCents = readOvertimeCents(database, balance);
    return calculatePayslip({ balance, overtimeCents, dependentCount }, tables) ?? [];
  });
}

/** Returns null for self-employed work, a month without pay, or one before the first table. */
export function readPayslip(context: PayslipContext, balance: MonthBalance): Payslip | null {
  return listPayslips(context, [balance])[0] ?? null;
}

/**
 * Returns the expected amount of `balances` less what their payslips withhold and deduct, or null
 * when no balance has a payslip.
 */
export function readEstimatedNetCents(
  context: PayslipContext,
  balances: readonly MonthBalance[]
): Cents | null {
  const payslips = listPayslips(context, balances);
  if (payslips.length === 0) return null;
  const discounts = payslips.map((payslip) => subtractCents(payslip.grossCents, payslip.netCents));
  return subtractCents(sumBalances(balances).expectedCents, ...discounts);
}
