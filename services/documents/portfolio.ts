import {
  listProcedureEntries,
  type ProcedureEntry,
  sumProcedureQuantities,
} from '~/database/queries/portfolio';
import type { AppDatabase } from '~/database/types';
import {
  filterProcedures,
  type PortfolioFilter,
  type ProcedureCount,
  sumByProcedure,
} from '~/domain/procedures/portfolio';

export interface Portfolio {
  filter: PortfolioFilter;
  totals: ProcedureCount[];
  /** Earliest first. */
  entries: ProcedureEntry[];
}

export function readPortfolio(database: AppDatabase, filter: PortfolioFilter): Portfolio {
  return {
    filter,
    totals: sumByProcedure(filterProcedures(sumProcedureQuantities(database, filter), filter)),
    entries: filterProcedures(listProcedureEntries(database, filter), filter).reverse(),
  };
}
