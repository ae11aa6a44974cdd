import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { booleanColumn } from '~/database/schema/columns';
import { workplaces } from '~/database/schema/workplaces';

export const presenceStates = sqliteTable('presence_states', {
  workplaceId: text('workplace_id')
    .primaryKey()
    .references(() => workplaces.id, { onDelete: 'cascade' }),
  isInside: booleanColumn('is_inside'),
  changedAt: integer('changed_at').notNull(),
});
