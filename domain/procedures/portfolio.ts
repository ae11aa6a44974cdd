import type { LocalDate } from '~/domain/dates';
import { createNameMatcher, normalizeProcedureName } from '~/domain/procedures/procedure';

/** Both dates are inclusive, and null leaves that end open. */
export interface DateRange {
  fromDate: LocalDate | null;
  toDate: LocalDate | null;
}

export interface PortfolioFilter extends DateRange {
  /** Null matches every category. */
  category: string | null;
  search: string;
}

export const NO_PORTFOLIO_FILTER: PortfolioFilter = {
  fromDate: null,
  toDate: null,
  category: null,
  search: '',
};

export interface ProcedureCount {
  name: string;
  category: string;
  quantity: number;
}

/** Keeps the rows in `category` whose name has every word of `search`, ignoring case and accents. */
export function filterProcedures<Row extends ProcedureCount>(
  rows: readonly Row[],
  { category, search }: Pick<PortfolioFilter, 'category' | 'search'>
): Row[] {
  const names = [...new Set(rows.map((row) => row.name))];
  const matchingNames = new Set(names.filter(createNameMatcher(search)));
  return rows.filter(
    (row) => matchingNames.has(row.name) && (category === null || row.category === category)
  );
}

export function sumQuantities(rows: readonly { quantity: number }[]): number {
  return rows.reduce((total, row) => total + row.quantity, 0);
}

/** Merges the rows of each key into its largest row. Returns the largest total first. */
export function sumQuantitiesBy<Row extends ProcedureCount>(
  rows: readonly Row[],
  getKey: (row: Row) => string
): Row[] {
  const compareQuantities = (left: Row, right: Row) => right.quantity - left.quantity;
  const totalsByKey = new Map<string, Row>();
  for (const row of [...rows].sort(compareQuantities)) {
    const key = getKey(row);
    const total = totalsByKey.get(key);
    totalsByKey.set(key, total ? { ...total, quantity: total.quantity + row.quantity } : row);
  }
  return [...totalsByKey.values()].sort(compareQuantities);
}

/** Totals ignore case and accents, and take the most used spelling of `counts`. */
export function sumByProcedure(counts: readonly ProcedureCount[]): ProcedureCount[] {
  return sumQuantitiesBy(counts, (count) => normalizeProcedureName(count.name));
}
