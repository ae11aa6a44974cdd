import { sql } from 'drizzle-orm';

import type { AppDatabase } from '~/database/types';

/**
 * Runs the synchronous `applyChange` atomically. Unlike Drizzle's `transaction`, it rethrows the
 * original error when SQLite has already rolled back by itself, as it does on a full disk.
 */
export function runTransaction<Result>(database: AppDatabase, applyChange: () => Result): Result {
  database.run(sql`begin immediate`);
  try {
    const result = applyChange();
    database.run(sql`commit`);
    return result;
  } catch (error) {
    try {
      database.run(sql`rollback`);
    } catch {
      // No transaction is active any more.
    }
    throw error;
  }
}
