import { eq } from 'drizzle-orm';

import { taxTables } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { LocalDate } from '~/domain/dates';
import type { TaxTableFile } from '~/domain/tax/taxTableFile';

export function listCachedTaxTables(database: AppDatabase): TaxTableFile[] {
  const rows = database.select().from(taxTables).all();
  return rows.map((row) => JSON.parse(row.json) as TaxTableFile);
}

export function hasFetchedTaxTablesOn(database: AppDatabase, date: LocalDate): boolean {
  return database.select().from(taxTables).where(eq(taxTables.fetchedOn, date)).get() !== undefined;
}

/** Stores validated `files`, each replacing only the table with the same `validFrom`. */
export function cacheTaxTables(
  database: AppDatabase,
  files: readonly TaxTableFile[],
  fetchedOn: LocalDate
): void {
  for (const file of files) {
    const row = { validFrom: file.validFrom, json: JSON.stringify(file), fetchedOn };
    database
      .insert(taxTables)
      .values(row)
      .onConflictDoUpdate({ target: taxTables.validFrom, set: row })
      .run();
  }
}
