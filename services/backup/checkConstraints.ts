import { getTableColumns, TransactionRollbackError } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { getViolatedConstraint } from '~/database/errors';
import {
  deleteAllRows,
  getRows,
  insertRows,
  RECORD_TABLES,
  type RecordRow,
  TABLE_KEYS,
  type TableKey,
  type UserRecords,
} from '~/database/queries/userRecords';
import type { AppDatabase } from '~/database/types';
import { BackupError, type BackupErrorCode } from '~/services/backup/backupError';

const BATCH_ROW_COUNT = 200;

/** Keyed by the name of a CHECK constraint, or by the last column of a unique index. */
const CODES_BY_CONSTRAINT: Record<string, BackupErrorCode> = {
  pin_is_complete: 'incompletePin',
  detection_has_pin: 'incompletePin',
  fixed_window_is_valid: 'invalidFixedWindow',
  months_are_ordered: 'endBeforeStart',
  scheme_matches_employment: 'schemeMismatch',
  only_open_shift_lacks_end: 'statusMismatch',
  end_is_after_start: 'endBeforeStart',
  planned_end_is_after_start: 'endBeforeStart',
  planned_times_are_paired: 'plannedTimesMismatch',
  planned_shift_has_planned_times: 'plannedTimesMismatch',
  valid_from_month: 'duplicateTerms',
  workplace_id: 'duplicateOpenShift',
  shift_id: 'duplicateShiftPayment',
};

function createConstraintError(
  constraint: string,
  tableKey: TableKey,
  index: number,
  row: RecordRow
) {
  const record = { tableKey, index, row };
  const columns = Object.entries<SQLiteColumn>(getTableColumns(RECORD_TABLES[tableKey]));
  const [field] = columns.find(([, column]) => constraint === `${column.name}_is_valid`) ?? [];
  if (field) return new BackupError('invalidField', { record, field, value: row[field] });
  return new BackupError(CODES_BY_CONSTRAINT[constraint] ?? 'inconsistentRecord', { record });
}

/** Returns the constraint that `rows` violate, or null after inserting them. */
function tryInsert(database: AppDatabase, tableKey: TableKey, rows: RecordRow[]): string | null {
  try {
    insertRows(database, tableKey, rows);
    return null;
  } catch (error) {
    const constraint = getViolatedConstraint(error);
    if (constraint === null) throw error;
    return constraint;
  }
}

function insertTable(database: AppDatabase, tableKey: TableKey, rows: RecordRow[]) {
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const batch = rows.slice(start, start + BATCH_ROW_COUNT);
    if (tryInsert(database, tableKey, batch) === null) continue;
    batch.forEach((row, offset) => {
      const constraint = tryInsert(database, tableKey, [row]);
      if (constraint) throw createConstraintError(constraint, tableKey, start + offset, row);
    });
  }
}

/**
 * Inserts `records` in a transaction that always rolls back, so that the database's own
 * constraints are the only copy of their rules. Throws `BackupError` for the first violation.
 */
export function checkConstraints(database: AppDatabase, records: UserRecords): void {
  try {
    database.transaction((transaction) => {
      deleteAllRows(database);
      for (const tableKey of TABLE_KEYS) {
        insertTable(database, tableKey, getRows(records, tableKey));
      }
      transaction.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
}
