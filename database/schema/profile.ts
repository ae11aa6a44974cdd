import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkLength, checkRange } from '~/database/schema/columns';
import { MAX_DEPENDENT_COUNT, MAX_NAME_LENGTH } from '~/domain/limits';

/** One row of settings that the user enters and that never reach the server. */
export const profile = sqliteTable(
  'profile',
  {
    id: integer('id').primaryKey(),
    name: text('name').notNull(),
    crm: text('crm').notNull(),
    dependents: integer('dependents').notNull(),
    lastExportAt: integer('last_export_at'),
  },
  (table) => [
    checkRange(table.id, 1, 1),
    checkLength(table.name, 0, MAX_NAME_LENGTH),
    checkLength(table.crm, 0, MAX_NAME_LENGTH),
    checkRange(table.dependents, 0, MAX_DEPENDENT_COUNT),
  ]
);

export type Profile = typeof profile.$inferSelect;
