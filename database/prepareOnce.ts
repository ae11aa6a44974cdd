import type { AppDatabase } from '~/database/types';

/**
 * Returns a getter that calls `prepare` once per database. Drizzle takes longer to build a small
 * query than SQLite takes to run it, so the queries that every screen runs are built only once.
 */
export function prepareOnce<Query>(prepare: (database: AppDatabase) => Query) {
  const queryByDatabase = new WeakMap<AppDatabase, Query>();
  return (database: AppDatabase): Query => {
    const query = queryByDatabase.get(database) ?? prepare(database);
    queryByDatabase.set(database, query);
    return query;
  };
}
