import { listCachedTaxTables } from '~/database/queries/taxTables';
import type { AppDatabase } from '~/database/types';
import type { LocalDate } from '~/domain/dates';
import { convertTaxTables, findTaxTable, type TaxTable } from '~/domain/tax/taxTable';
import type { TaxTableFile } from '~/domain/tax/taxTableFile';
import february2024 from '~/server/taxtables/2024-02-01.json';
import january2025 from '~/server/taxtables/2025-01-01.json';
import may2025 from '~/server/taxtables/2025-05-01.json';
import january2026 from '~/server/taxtables/2026-01-01.json';

export const BUNDLED_TAX_TABLES: TaxTableFile[] = [february2024, january2025, may2025, january2026];

/** Returns every known table as published. A cached table replaces the bundled one of its date. */
export function listTaxTableFiles(database: AppDatabase): TaxTableFile[] {
  const files = [...BUNDLED_TAX_TABLES, ...listCachedTaxTables(database)];
  return [...new Map(files.map((file) => [file.validFrom, file])).values()];
}

/** Returns every known table in centavos, oldest first. */
export function listTaxTables(database: AppDatabase): TaxTable[] {
  return convertTaxTables(listTaxTableFiles(database));
}

/** Returns the `validFrom` of the table in force on `date`, or of the first table before that. */
export function readTaxTableDate(database: AppDatabase, date: LocalDate): LocalDate {
  const tables = listTaxTables(database);
  return (findTaxTable(tables, date) ?? tables[0] ?? february2024).validFrom;
}
