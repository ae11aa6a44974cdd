import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { readYearSummary } from '~/services/money/yearSummary';
import { readAnnualReturn } from '~/services/tax/annualReturn';

export function useYearSummary(year: number) {
  return useDatabaseQuery(['money', 'year', year], (context) => ({
    ...readYearSummary(context, year),
    annualReturn: readAnnualReturn(context, year),
  }));
}
