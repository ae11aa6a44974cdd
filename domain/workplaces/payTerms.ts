import { addMonthsToMonth, getDateInMonth, type LocalDate, type Month } from '~/domain/dates';
import type { Cents } from '~/domain/money';

export const PAY_TYPES = ['perShift', 'hourly', 'monthly'] as const;
type PayType = (typeof PAY_TYPES)[number];

export const EMPLOYMENT_TYPES = ['selfEmployed', 'employee', 'public'] as const;
export type Employment = (typeof EMPLOYMENT_TYPES)[number];

export type ContributionScheme =
  | { kind: 'general' }
  | { kind: 'federal'; hasCeiling: boolean }
  | { kind: 'flatRate'; ratePct: number; ceilingCents: Cents | null }
  | { kind: 'resident'; ratePct: number };

export interface PayTerms {
  id: string;
  workplaceId: string;
  validFromMonth: Month;
  validToMonth: Month | null;
  payType: PayType;
  rateCents: Cents;
  nightRateCents: Cents | null;
  weekendRateCents: Cents | null;
  weekendNightRateCents: Cents | null;
  fridayNightIsWeekend: boolean;
  fixedWindowH: 6 | 12 | null;
  contractHoursMonth: number | null;
  payDay: number;
  paymentDelayMonths: number;
  employment: Employment;
  /** Null if and only if `employment` is `selfEmployed`. */
  contributionScheme: ContributionScheme | null;
}

/** Returns the latest row that starts by `month`, or the first row for an earlier month. */
export function selectTerms(termsRows: readonly PayTerms[], month: Month): PayTerms {
  const terms = termsRows.filter((row) => row.validFromMonth <= month).pop() ?? termsRows[0];
  if (!terms) throw new Error('termsRows must contain at least one row');
  return terms;
}

export function coversMonth(terms: PayTerms, month: Month): boolean {
  return terms.validFromMonth <= month && month <= (terms.validToMonth ?? month);
}

/** Flat pay does not depend on the minutes worked, so a spurious shift earns a whole shift's pay. */
export function isFlatPay(terms: PayTerms): boolean {
  return terms.payType === 'perShift' || terms.fixedWindowH !== null;
}

/** The usual length of one shift. */
export function getWindowHours(terms: PayTerms): number {
  return terms.fixedWindowH ?? 12;
}

export function getDueDate(
  terms: Pick<PayTerms, 'payDay' | 'paymentDelayMonths'>,
  workMonth: Month
): LocalDate {
  return getDateInMonth(addMonthsToMonth(workMonth, terms.paymentDelayMonths), terms.payDay);
}
