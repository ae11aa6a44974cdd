import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { booleanColumn } from '~/database/schema/columns';
import { workplaces } from '~/database/schema/workplaces';

export const presenceStates = sqliteTable('presence_states', {
  workplaceId: text('workplace_id')
    .primaryKey()
    .references(() => workplaces.id, { onDelete: 'cascade' }),
  isInside: booleanColumn('is_inside'),
  exitedAt: integer('exited_at'),
  wasShiftOpenAtExit: booleanColumn('was_shift_open_at_exit'),
  discardedVisitStart: integer('discarded_visit_start_at'),
  lastShiftId: text('last_shift_id'),
  lastShiftChangedAt: integer('last_shift_changed_at'),
});
