import { useMemo } from 'react';

import { listProcedureEntries, sumProcedureQuantities } from '~/database/queries/portfolio';
import {
  filterProcedures,
  NO_PORTFOLIO_FILTER,
  type PortfolioFilter,
  sumByProcedure,
  sumQuantitiesBy,
} from '~/domain/procedures/portfolio';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';

function useProcedureCounts({ fromDate, toDate }: PortfolioFilter) {
  return useDatabaseQuery(['procedureCounts', fromDate, toDate], ({ database }) =>
    sumProcedureQuantities(database, { fromDate, toDate })
  );
}

/** Returns the categories that have a procedure, most used first. */
export function useRecordedCategories(): string[] {
  const counts = useProcedureCounts(NO_PORTFOLIO_FILTER);
  return sumQuantitiesBy(counts, (count) => count.category).map((count) => count.category);
}

export function useProcedureTotals(filter: PortfolioFilter) {
  const counts = useProcedureCounts(filter);
  return useMemo(() => sumByProcedure(filterProcedures(counts, filter)), [counts, filter]);
}

/** Reads nothing unless `isEnabled`, because the log can have thousands of rows. */
export function useProcedureEntries(filter: PortfolioFilter, isEnabled: boolean) {
  const { fromDate, toDate } = filter;
  const entries = useDatabaseQuery(['procedureEntries', fromDate, toDate, isEnabled], (context) =>
    isEnabled ? listProcedureEntries(context.database, filter) : []
  );
  return useMemo(() => filterProcedures(entries, filter), [entries, filter]);
}
