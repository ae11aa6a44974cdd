import { listPaymentsReceived } from '~/database/queries/payments';
import { listWorkplaces } from '~/database/queries/workplaces';
import type { Payment } from '~/database/schema';
import { type BalanceTotals, type MonthBalance, sumBalances } from '~/domain/ledger/monthBalance';
import { type Cents, scaleCents, sumCents } from '~/domain/money';
import type { Workplace } from '~/domain/workplaces/workplace';
import type { DatabaseContext } from '~/services/databaseContext';
import { listBalances } from '~/services/ledger';

interface IncomeTotals {
  grossCents: Cents;
  withheldCents: Cents;
  netCents: Cents;
}

/** What one payer paid in the year, by date received. */
export interface PayerIncome extends IncomeTotals {
  workplace: Workplace;
  payments: Payment[];
}

/** What was worked at one workplace in the year, by month worked. */
export interface WorkplaceYear {
  workplace: Workplace;
  balances: MonthBalance[];
  totals: BalanceTotals;
  /** Null when no hours are recorded. */
  hourlyPayCents: Cents | null;
}

interface YearSummary {
  income: IncomeTotals;
  payers: PayerIncome[];
  workplaces: WorkplaceYear[];
}

function sumIncome(payments: readonly Payment[]): IncomeTotals {
  const netCents = sumCents(payments.map((payment) => payment.amountCents));
  const withheldCents = sumCents(payments.map((payment) => payment.withheldCents));
  return { grossCents: sumCents([netCents, withheldCents]), withheldCents, netCents };
}

/** A salary pays for the contracted hours, also when the user records only some of them. */
function getPaidMinutes({ counted, salaryCents, terms }: MonthBalance): number {
  const contractMinutes = salaryCents > 0 ? (terms.contractHoursMonth ?? 0) * 60 : 0;
  return Math.max(counted.countedMinutes, contractMinutes);
}

/** A salary in a month without recorded shifts would inflate the result, so it is left out. */
function calculateHourlyPay(balances: readonly MonthBalance[]): Cents | null {
  const workedBalances = balances.filter((balance) => balance.counted.countedMinutes > 0);
  if (workedBalances.length === 0) return null;
  const paidMinutes = workedBalances.reduce((sum, balance) => sum + getPaidMinutes(balance), 0);
  return scaleCents(sumBalances(workedBalances).expectedCents, 60, paidMinutes);
}

export function readYearSummary(context: DatabaseContext, year: number): YearSummary {
  const yearPayments = listPaymentsReceived(context.database, `${year}-01-01`, `${year}-12-31`);
  const yearBalances = listBalances(context, `${year}-01`, `${year}-12`).filter(
    (balance) => balance.expectedCents > 0 || balance.counted.shiftCount > 0
  );
  const workplaces = listWorkplaces(context.database);

  const payers = workplaces.map((workplace) => {
    const payments = yearPayments.filter((payment) => payment.workplaceId === workplace.id);
    return { workplace, payments, ...sumIncome(payments) };
  });
  const workplaceYears = workplaces.map((workplace) => {
    const balances = yearBalances.filter((balance) => balance.workplace.id === workplace.id);
    const hourlyPayCents = calculateHourlyPay(balances);
    return { workplace, balances, totals: sumBalances(balances), hourlyPayCents };
  });
  return {
    income: sumIncome(yearPayments),
    payers: payers.filter((payer) => payer.grossCents > 0),
    workplaces: workplaceYears.filter((row) => row.balances.length > 0),
  };
}
