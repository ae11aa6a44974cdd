import { cacheTaxTables, hasFetchedTaxTablesOn } from '~/database/queries/taxTables';
import { type TaxTableFile, taxTableFileSchema } from '~/domain/tax/taxTableFile';
import type { AccountStore } from '~/services/accountStore';
import { createApiClient, unwrapResponse } from '~/services/apiClient';
import { commitChange } from '~/services/commitChange';
import { createDatabaseContext } from '~/services/databaseContext';

function saveTaxTables(store: AccountStore, files: TaxTableFile[]): void {
  commitChange(store, ({ database, today }) => cacheTaxTables(database, files, today));
}

/**
 * Fetches the tables unless that succeeded today. Rejects when a request fails or a reply is
 * malformed, in which case that reply stores nothing.
 */
export async function refreshTaxTables(store: AccountStore): Promise<void> {
  const { database, today } = createDatabaseContext(store.database, store.adapters);
  if (hasFetchedTaxTablesOn(database, today)) return;

  const client = createApiClient(store.adapters);
  const latestFile = await unwrapResponse(client.GET('/tax-tables/latest'));
  saveTaxTables(store, [taxTableFileSchema.parse(latestFile)]);

  // The list adds any table that was published and superseded while the app stayed closed.
  const allFiles = await unwrapResponse(client.GET('/tax-tables'));
  saveTaxTables(store, taxTableFileSchema.array().parse(allFiles));
}
