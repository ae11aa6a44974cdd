import { loadSqlJs } from '~/test/loadSqlJs';

/** The latest connection to each file, by file name. */
export const connections = new Map();

function prepareStatement(connection, sql) {
  const statement = connection.sqlite.prepare(sql);
  connection.openStatementCount += 1;

  function execute(parameters, readRow) {
    const rows = [];
    statement.bind(parameters);
    while (statement.step()) {
      rows.push(readRow());
    }
    return { changes: connection.sqlite.getRowsModified(), getAllSync: () => rows };
  }

  return {
    executeSync: (parameters) => execute(parameters, () => statement.getAsObject()),
    executeForRawResultSync: (parameters) => execute(parameters, () => statement.get()),
    finalizeSync() {
      statement.free();
      connection.openStatementCount -= 1;
    },
  };
}

/** Replaces expo-sqlite's function of the same name with real SQLite, in memory. */
export async function openDatabaseAsync(fileName, options) {
  const { Database } = await loadSqlJs();
  const connection = {
    options,
    sqlite: connections.get(fileName)?.sqlite ?? new Database(),
    openStatementCount: 0,
    execAsync: async (sql) => connection.sqlite.exec(sql),
    prepareSync: (sql) => prepareStatement(connection, sql),
    closeSync: jest.fn(),
    closeAsync: jest.fn(),
  };
  connections.set(fileName, connection);
  return connection;
}
