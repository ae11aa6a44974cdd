import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkRange } from '~/database/schema/columns';

/** At most one row: the records that the latest restore replaced. */
export const restoreUndoCopies = sqliteTable(
  'restore_undo_copies',
  {
    id: integer('id').primaryKey(),
    restoredAt: integer('restored_at').notNull(),
    json: text('json').notNull(),
  },
  (table) => [checkRange(table.id, 1, 1)]
);
