import { openAccountStore } from '~/services/accountStore';
import { createDatabaseContext } from '~/services/databaseContext';
import { createTestAdapters } from '~/test/createTestAdapters';

/** Opens a migrated database for the active account. `options` go to `createTestAdapters`. */
export async function createTestStore(options) {
  const adapters = await createTestAdapters(options);
  adapters.deviceStore.set('activeAccountId', 'test-account');
  return openAccountStore(adapters, 'test-account');
}

export async function createTestContext(options) {
  const { database, adapters } = await createTestStore(options);
  return createDatabaseContext(database, adapters);
}
