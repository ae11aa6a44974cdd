import type { LocalDate } from '~/domain/dates';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { readTaxTableDate } from '~/services/tax/taxTables';

/** Returns the `validFrom` of the tax table in force today. */
export function useTaxTableDate(): LocalDate {
  return useDatabaseQuery(['taxTableDate'], ({ database, today }) =>
    readTaxTableDate(database, today)
  );
}
