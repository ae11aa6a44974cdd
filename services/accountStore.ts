import { migrateDatabase } from '~/database/migrate';
import type { DatabaseConnection, PlatformAdapters } from '~/types/platform';

/** An account's open database. Screens and background tasks share one per account. */
export interface AccountStore extends DatabaseConnection {
  accountId: string;
  adapters: PlatformAdapters;
  /** Called after each committed change. */
  changeListeners: Set<() => void>;
}

const storesByAdapters = new WeakMap<PlatformAdapters, Map<string, Promise<AccountStore>>>();

function getStores(adapters: PlatformAdapters) {
  const stores = storesByAdapters.get(adapters) ?? new Map<string, Promise<AccountStore>>();
  storesByAdapters.set(adapters, stores);
  return stores;
}

async function createStore(adapters: PlatformAdapters, accountId: string): Promise<AccountStore> {
  const connection = await adapters.openDatabase(accountId);
  try {
    await migrateDatabase(connection.database);
  } catch (error) {
    connection.close();
    throw error;
  }
  return { ...connection, accountId, adapters, changeListeners: new Set() };
}

/** Opens and migrates the database once. A failure leaves the file as it is and can be retried. */
export function openAccountStore(
  adapters: PlatformAdapters,
  accountId: string
): Promise<AccountStore> {
  const stores = getStores(adapters);
  const pendingStore =
    stores.get(accountId) ??
    createStore(adapters, accountId).catch((error: unknown) => {
      stores.delete(accountId);
      throw error;
    });
  stores.set(accountId, pendingStore);
  return pendingStore;
}

/** Resolves to null while signed out. */
export async function openActiveAccountStore(
  adapters: PlatformAdapters
): Promise<AccountStore | null> {
  const accountId = adapters.deviceStore.get('activeAccountId');
  return accountId === null ? null : openAccountStore(adapters, accountId);
}

export async function closeAccountStore(
  adapters: PlatformAdapters,
  accountId: string
): Promise<void> {
  const stores = getStores(adapters);
  const pendingStore = stores.get(accountId);
  stores.delete(accountId);
  (await pendingStore)?.close();
}

/** False after a sign-out, which can happen during any `await`. */
export function isAccountActive({ accountId, adapters }: AccountStore): boolean {
  return adapters.deviceStore.get('activeAccountId') === accountId;
}
