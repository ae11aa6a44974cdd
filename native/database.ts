import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseConnection } from '~/types/platform';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
`;

function getFileName(accountId: string): string {
  return `account-${encodeURIComponent(accountId)}.db`;
}

function runStatement(
  sqlite: SQLiteDatabase,
  sql: string,
  execute: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>
) {
  const statement = sqlite.prepareSync(sql);
  try {
    const result = execute(statement);
    const rows = result.getAllSync();
    return {
      changes: result.changes,
      lastInsertRowId: result.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  } finally {
    statement.finalizeSync();
  }
}

/**
 * Drizzle's driver never finalizes a statement, and expo-sqlite frees none until the connection
 * closes. This client finalizes each one after it runs, so that queries do not leak memory.
 */
function createFinalizingClient(sqlite: SQLiteDatabase): SQLiteDatabase {
  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        runStatement(sqlite, sql, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        runStatement(sqlite, sql, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  };
  return client as unknown as SQLiteDatabase;
}

export async function openDatabase(accountId: string): Promise<DatabaseConnection> {
  // Without useNewConnection, Android shares one native handle, and releasing it breaks all users.
  const sqlite = await openDatabaseAsync(getFileName(accountId), { useNewConnection: true });
  try {
    await sqlite.execAsync(CONNECTION_PRAGMAS);
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
  return {
    database: drizzle(createFinalizingClient(sqlite)),
    close: () => sqlite.closeSync(),
  };
}

/** expo-sqlite's own deletion leaves the write-ahead log, which holds data after a crash. */
export async function deleteDatabase(accountId: string): Promise<void> {
  for (const suffix of ['-wal', '-shm', '']) {
    const file = new File(Paths.document, 'SQLite', getFileName(accountId) + suffix);
    if (file.exists) {
      file.delete();
    }
  }
}
