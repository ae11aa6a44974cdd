import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { AppDatabase } from '~/database/types';

/** Keeps the widest table far below SQLite's limit of 32,766 parameters per statement. */
const BATCH_ROW_COUNT = 200;

/** Inserts `rows`, updating in place those whose `id` exists, so that no delete cascades. */
export function upsertRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  database: AppDatabase,
  table: Table,
  rows: readonly Table['$inferInsert'][]
): void {
  const assignments = Object.entries(getTableColumns(table))
    .filter(([key]) => key !== 'id')
    .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]);

  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    database
      .insert(table)
      .values(rows.slice(index, index + BATCH_ROW_COUNT))
      .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(assignments) })
      .run();
  }
}
