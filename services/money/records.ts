import { eq } from 'drizzle-orm';

import type { invoices, payItems, payments, taxSlips } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import { upsertRows } from '~/database/upsertRows';
import type { DatabaseContext, Undo } from '~/services/databaseContext';

/** The tables whose rows the user edits one by one and that no other row refers to. */
type EditableTable = typeof invoices | typeof payItems | typeof taxSlips;

export type FindableTable = EditableTable | typeof payments;

export function findRecord<Table extends FindableTable>(
  database: AppDatabase,
  table: Table,
  id: string
) {
  const row = database.select().from<FindableTable>(table).where(eq(table.id, id)).get();
  return row as Table['$inferSelect'] | undefined;
}

/** Updates the row with `id`, or inserts a row when `id` is undefined. */
export function saveRecord<Table extends EditableTable>(
  { database, createId }: DatabaseContext,
  table: Table,
  values: Omit<Table['$inferSelect'], 'id'>,
  id = createId()
): void {
  upsertRows(database, table, [{ ...values, id } as Table['$inferInsert']]);
}

export function deleteRecord(
  { database }: DatabaseContext,
  table: EditableTable,
  id: string
): Undo {
  const deletedRows = database.delete(table).where(eq(table.id, id)).returning().all();
  return (context) => upsertRows(context.database, table, deletedRows);
}
