import { getMonthOfDate, type LocalDate } from '~/domain/dates';
import { type PayTerms, selectTerms } from '~/domain/workplaces/payTerms';

/** Whether an extra shift on `date` has no hourly equivalent to be priced by. */
export function lacksContractHours(termsRows: readonly PayTerms[], date: LocalDate): boolean {
  const terms = selectTerms(termsRows, getMonthOfDate(date));
  return terms.payType === 'monthly' && terms.contractHoursMonth === null;
}

/** Sets the hours of the monthly terms that lack them, from the terms in force on `date`. */
export function fillContractHours(
  termsRows: readonly PayTerms[],
  date: LocalDate,
  hours: number | null
): PayTerms[] {
  const { validFromMonth } = selectTerms(termsRows, getMonthOfDate(date));
  return termsRows.map((terms) =>
    terms.payType === 'monthly' && terms.validFromMonth >= validFromMonth
      ? { ...terms, contractHoursMonth: terms.contractHoursMonth ?? hours }
      : terms
  );
}
