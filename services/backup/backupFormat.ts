import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export const BACKUP_FORMAT = 'rendeu-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 100_000_000;

/** The database holds these columns as milliseconds, and the file as ISO 8601 text. */
export function isInstantColumn(column: SQLiteColumn): boolean {
  return column.name.endsWith('_at');
}
