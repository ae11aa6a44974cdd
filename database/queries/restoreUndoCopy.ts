import type { UserRecords } from '~/database/queries/userRecords';
import { restoreUndoCopies } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { Instant } from '~/domain/dates';

export function deleteUndoCopy(database: AppDatabase): void {
  database.delete(restoreUndoCopies).run();
}

export function saveUndoCopy(database: AppDatabase, records: UserRecords, restoredAt: Instant) {
  deleteUndoCopy(database);
  database
    .insert(restoreUndoCopies)
    .values({ id: 1, restoredAt, json: JSON.stringify(records) })
    .run();
}

/** Returns null when there is no restore to undo. */
export function findRestoredAt(database: AppDatabase): Instant | null {
  const { restoredAt } = restoreUndoCopies;
  return database.select({ restoredAt }).from(restoreUndoCopies).get()?.restoredAt ?? null;
}

export function getUndoCopy(database: AppDatabase): UserRecords {
  const row = database.select().from(restoreUndoCopies).get();
  if (!row) throw new Error('restore_undo_copies has no row');
  return JSON.parse(row.json);
}
