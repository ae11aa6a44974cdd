import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database, SqlJsStatic, SqlValue, Statement } from 'sql.js';

import type { DatabaseConnection } from '~/types/platform';

export interface SqlJsConnection extends DatabaseConnection {
  /** Returns the database file. Must not be called inside a transaction. */
  exportBytes(): Uint8Array;
}

/** Called before each statement runs. Throwing makes the statement fail. */
export type StatementListener = (sql: string) => void;

// Without the exclusive lock, each statement looks for journal files in sql.js's emulated file
// system. A phone's connection, which is in WAL mode, does not.
const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA locking_mode = EXCLUSIVE';

function readRows<Row>(
  sqlite: Database,
  sql: string,
  parameters: SqlValue[],
  readRow: (statement: Statement) => Row
): Row[] {
  const statement = sqlite.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(readRow(statement));
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Implements the part of expo-sqlite's client that Drizzle's driver calls. */
function createClient(sqlite: Database, onStatement?: StatementListener) {
  return {
    prepareSync: (sql: string) => ({
      executeSync(parameters: SqlValue[]) {
        onStatement?.(sql);
        const rows = readRows(sqlite, sql, parameters, (statement) => statement.getAsObject());
        return {
          changes: sqlite.getRowsModified(),
          getAllSync: () => rows,
          getFirstSync: () => rows[0] ?? null,
        };
      },
      executeForRawResultSync(parameters: SqlValue[]) {
        onStatement?.(sql);
        const rows = readRows(sqlite, sql, parameters, (statement) => statement.get());
        return { getAllSync: () => rows };
      },
    }),
  };
}

export function createSqlJsConnection(
  SQL: SqlJsStatic,
  bytes?: Uint8Array,
  onStatement?: StatementListener
): SqlJsConnection {
  const sqlite = new SQL.Database(bytes);
  sqlite.run(CONNECTION_PRAGMAS);

  return {
    database: drizzle(createClient(sqlite, onStatement) as unknown as SQLiteDatabase),
    close: () => sqlite.close(),
    exportBytes() {
      const fileBytes = sqlite.export();
      // export() reopens the file, which resets the connection's pragmas.
      sqlite.run(CONNECTION_PRAGMAS);
      return fileBytes;
    },
  };
}
