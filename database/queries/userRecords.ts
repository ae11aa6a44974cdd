import { count } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { getProfile, updateProfile } from '~/database/queries/profile';
import { saveShifts } from '~/database/queries/shifts';
import {
  invoices,
  payItems,
  payments,
  payTerms,
  procedures,
  type Profile,
  recurrences,
  shifts,
  taxSlips,
  workplaces,
} from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import { upsertRows } from '~/database/upsertRows';
import type { ShiftData } from '~/domain/shifts/shift';

/** The tables that a backup replaces. Each follows the tables that it references. */
export const RECORD_TABLES = {
  workplaces,
  payTerms,
  recurrences,
  shifts,
  procedures,
  payments,
  payItems,
  invoices,
  taxSlips,
};

export type TableKey = keyof typeof RECORD_TABLES;
export const TABLE_KEYS = Object.keys(RECORD_TABLES) as TableKey[];

export type RecordTable = SQLiteTable & { id: SQLiteColumn };
export type RecordRow = { id: string } & Record<string, unknown>;

type RowsByTable = { [Key in TableKey]: (typeof RECORD_TABLES)[Key]['$inferSelect'][] };

/** Everything that the user entered. Shifts lack their derived fields when read from a file. */
export interface UserRecords extends Omit<RowsByTable, 'shifts'> {
  profile: Pick<Profile, 'name' | 'crm' | 'dependents'>;
  shifts: ShiftData[];
}

export function getRows(records: UserRecords, tableKey: TableKey): RecordRow[] {
  return records[tableKey] as RecordRow[];
}

/** Rows are in insertion order, which `insertRows` preserves. */
export function readUserRecords(database: AppDatabase): UserRecords {
  const { name, crm, dependents } = getProfile(database);
  const entries = TABLE_KEYS.map((key) => [key, database.select().from(RECORD_TABLES[key]).all()]);
  return { profile: { name, crm, dependents }, ...Object.fromEntries(entries) };
}

export function countRows(database: AppDatabase, tableKey: TableKey): number {
  return database.select({ rowCount: count() }).from(RECORD_TABLES[tableKey]).get()?.rowCount ?? 0;
}

export function insertRows(database: AppDatabase, tableKey: TableKey, rows: readonly object[]) {
  if (tableKey === 'shifts') {
    saveShifts(database, rows as ShiftData[]);
  } else {
    upsertRows<RecordTable>(database, RECORD_TABLES[tableKey], rows as RecordRow[]);
  }
}

/** Deleting the workplaces also deletes their geofence state. */
export function deleteAllRows(database: AppDatabase): void {
  for (const tableKey of [...TABLE_KEYS].reverse()) {
    database.delete(RECORD_TABLES[tableKey]).run();
  }
}

export function replaceUserRecords(database: AppDatabase, records: UserRecords): void {
  deleteAllRows(database);
  updateProfile(database, records.profile);
  for (const tableKey of TABLE_KEYS) {
    insertRows(database, tableKey, records[tableKey]);
  }
}
