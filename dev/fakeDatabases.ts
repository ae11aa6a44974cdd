import type { SqlJsStatic } from 'sql.js';

import { createSqlJsConnection } from '~/dev/sqlJsDatabase';
import type { SqlJsConnection, StatementListener } from '~/dev/sqlJsDatabase';
import type { DatabaseConnection, Unsubscribe } from '~/types/platform';

/** One SQLite file per account, in memory. `initialFiles` holds each file's bytes by account ID. */
export function createFakeDatabases(SQL: SqlJsStatic, initialFiles: [string, Uint8Array][] = []) {
  const files = new Map(initialFiles);
  const connections = new Map<string, SqlJsConnection>();
  const statementListeners = new Set<StatementListener>();

  function readFile(accountId: string): Uint8Array | undefined {
    return connections.get(accountId)?.exportBytes() ?? files.get(accountId);
  }

  return {
    readFile,
    listAccountIds: () => [...new Set([...files.keys(), ...connections.keys()])],

    async openDatabase(accountId: string): Promise<DatabaseConnection> {
      const connection = createSqlJsConnection(SQL, readFile(accountId), (sql) =>
        statementListeners.forEach((listener) => listener(sql))
      );
      connections.set(accountId, connection);
      return {
        database: connection.database,
        close() {
          files.set(accountId, connection.exportBytes());
          connections.delete(accountId);
          connection.close();
        },
      };
    },

    async deleteDatabase(accountId: string): Promise<void> {
      if (connections.has(accountId)) {
        throw new Error(`Cannot delete the open database of account ${accountId}`);
      }
      files.delete(accountId);
    },

    onStatement(listener: StatementListener): Unsubscribe {
      statementListeners.add(listener);
      return () => statementListeners.delete(listener);
    },
  };
}

export type FakeDatabases = ReturnType<typeof createFakeDatabases>;
