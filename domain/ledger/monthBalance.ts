import { getMonthOfDate, type LocalDate, type Month } from '~/domain/dates';
import { appliesInMonth, type PayItem } from '~/domain/ledger/payItem';
import { type Cents, clampToZero, subtractCents, sumCents, ZERO_CENTS } from '~/domain/money';
import { coversMonth, getDueDate, type PayTerms, selectTerms } from '~/domain/workplaces/payTerms';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';

export interface ShiftTotals {
  shiftCount: number;
  countedMinutes: number;
  amountCents: Cents;
}

interface PaymentTotals {
  receivedCents: Cents;
  withheldCents: Cents;
  writtenOffCents: Cents;
}

/** The sums of one workplace's stored shifts and payments in one month. */
export interface MonthActivity extends PaymentTotals {
  counted: ShiftTotals;
  unconfirmed: ShiftTotals;
  forecast: ShiftTotals;
}

type BalanceStatus = 'empty' | 'pending' | 'overdue' | 'settled' | 'overpaid';

export interface MonthBalance extends MonthActivity {
  workplace: WorkplaceWithTerms;
  month: Month;
  terms: PayTerms;
  /** Zero in a future month. */
  salaryCents: Cents;
  /** Earnings and deductions that apply. Empty in a future month. */
  payItems: PayItem[];
  expectedCents: Cents;
  /** Planned and open shifts, plus the salary and earnings of a future month. */
  forecastCents: Cents;
  /** Negative when overpaid. */
  pendingCents: Cents;
  dueDate: LocalDate;
  status: BalanceStatus;
}

const NO_SHIFTS: ShiftTotals = { shiftCount: 0, countedMinutes: 0, amountCents: ZERO_CENTS };

export const NO_ACTIVITY: MonthActivity = {
  counted: NO_SHIFTS,
  unconfirmed: NO_SHIFTS,
  forecast: NO_SHIFTS,
  receivedCents: ZERO_CENTS,
  withheldCents: ZERO_CENTS,
  writtenOffCents: ZERO_CENTS,
};

export function sumShiftTotals(totals: readonly ShiftTotals[]): ShiftTotals {
  return {
    shiftCount: totals.reduce((sum, total) => sum + total.shiftCount, 0),
    countedMinutes: totals.reduce((sum, total) => sum + total.countedMinutes, 0),
    amountCents: sumCents(totals.map((total) => total.amountCents)),
  };
}

function getStatus(expectedCents: Cents, pendingCents: Cents, isPastDue: boolean): BalanceStatus {
  if (pendingCents > 0) return isPastDue ? 'overdue' : 'pending';
  if (pendingCents < 0) return 'overpaid';
  return expectedCents > 0 ? 'settled' : 'empty';
}

export function calculateMonthBalance(input: {
  workplace: WorkplaceWithTerms;
  month: Month;
  activity: MonthActivity;
  payItems: readonly PayItem[];
  today: LocalDate;
}): MonthBalance {
  const { workplace, month, activity, today } = input;
  const terms = selectTerms(workplace.terms, month);
  const isCovered = coversMonth(terms, month);
  const isFuture = month > getMonthOfDate(today);

  const salaryCents = terms.payType === 'monthly' && isCovered ? terms.rateCents : ZERO_CENTS;
  const isEmployed = isCovered && terms.employment !== 'selfEmployed';
  const payItems = input.payItems.filter((item) => appliesInMonth(item, month, isEmployed));
  const earnings = payItems.filter((item) => item.kind === 'earning');
  const fixedPayCents = sumCents([salaryCents, ...earnings.map((item) => item.amountCents)]);

  const expectedCents = sumCents([
    activity.counted.amountCents,
    isFuture ? ZERO_CENTS : fixedPayCents,
  ]);
  const pendingCents = subtractCents(
    expectedCents,
    activity.receivedCents,
    activity.withheldCents,
    activity.writtenOffCents
  );
  const dueDate = getDueDate(terms, month);

  return {
    ...activity,
    workplace,
    month,
    terms,
    salaryCents: isFuture ? ZERO_CENTS : salaryCents,
    payItems: isFuture ? [] : payItems,
    expectedCents,
    forecastCents: sumCents([activity.forecast.amountCents, isFuture ? fixedPayCents : ZERO_CENTS]),
    pendingCents,
    dueDate,
    status: getStatus(expectedCents, pendingCents, today > dueDate),
  };
}

export interface BalanceTotals extends MonthActivity {
  expectedCents: Cents;
  forecastCents: Cents;
  /** The sum of the positive pending amounts: an overpayment hides no other debt. */
  pendingCents: Cents;
  overpaidCents: Cents;
}

export function sumBalances(balances: readonly MonthBalance[]): BalanceTotals {
  const sumBy = (selectAmount: (balance: MonthBalance) => Cents) =>
    sumCents(balances.map(selectAmount));
  return {
    counted: sumShiftTotals(balances.map((balance) => balance.counted)),
    unconfirmed: sumShiftTotals(balances.map((balance) => balance.unconfirmed)),
    forecast: sumShiftTotals(balances.map((balance) => balance.forecast)),
    expectedCents: sumBy((balance) => balance.expectedCents),
    forecastCents: sumBy((balance) => balance.forecastCents),
    receivedCents: sumBy((balance) => balance.receivedCents),
    withheldCents: sumBy((balance) => balance.withheldCents),
    writtenOffCents: sumBy((balance) => balance.writtenOffCents),
    pendingCents: sumBy((balance) => clampToZero(balance.pendingCents)),
    overpaidCents: sumBy((balance) => clampToZero(subtractCents(ZERO_CENTS, balance.pendingCents))),
  };
}
