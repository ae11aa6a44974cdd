import { clear, delMany, entries, keys, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createFakeDatabases } from '~/dev/fakeDatabases';
import type { FakeDatabases } from '~/dev/fakeDatabases';

const SAVE_DELAY_MS = 100;
const WRITE_STATEMENT = /^\s*(insert|update|delete|create|alter|drop)\b/i;

export async function saveDatabases(databases: FakeDatabases): Promise<void> {
  const accountIds = databases.listAccountIds();
  await setMany(accountIds.map((accountId) => [accountId, databases.readFile(accountId)]));
  await delMany((await keys<string>()).filter((accountId) => !accountIds.includes(accountId)));
}

/** Loads every account's database from IndexedDB and saves them again after each write. */
export async function loadDatabases(): Promise<FakeDatabases> {
  const [SQL, files] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    entries<string, Uint8Array>(),
  ]);
  const databases = createFakeDatabases(SQL, files);

  let saveTimer: ReturnType<typeof setTimeout>;
  databases.onStatement((sql) => {
    if (WRITE_STATEMENT.test(sql)) {
      clearTimeout(saveTimer);
      saveTimer = setTimeout(() => saveDatabases(databases), SAVE_DELAY_MS);
    }
  });

  return {
    ...databases,
    async deleteDatabase(accountId) {
      await databases.deleteDatabase(accountId);
      await saveDatabases(databases);
    },
  };
}

export async function eraseStoredData(): Promise<void> {
  await clear();
  localStorage.clear();
}
