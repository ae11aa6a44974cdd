import { getTableColumns } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import {
  getRows,
  RECORD_TABLES,
  type RecordTable,
  TABLE_KEYS,
  type TableKey,
  type UserRecords,
} from '~/database/queries/userRecords';
import { HOUR_MS } from '~/domain/dates';
import { MAX_ACTIVE_WORKPLACE_COUNT, MAX_SHIFT_HOURS } from '~/domain/limits';
import type { ShiftData } from '~/domain/shifts/shift';
import { BackupError, type BackupErrorCode } from '~/services/backup/backupError';

function refuseFirstMatch<Row>(
  tableKey: TableKey,
  rows: readonly Row[],
  code: BackupErrorCode,
  isInvalid: (row: Row) => boolean,
  field?: string & keyof Row
) {
  const index = rows.findIndex(isInvalid);
  const row = rows[index];
  if (row === undefined) return;
  throw new BackupError(code, {
    record: { tableKey, index, row },
    field,
    value: field && row?.[field],
  });
}

function listReferences(table: RecordTable) {
  const columnEntries = Object.entries(getTableColumns(table));
  return getTableConfig(table).foreignKeys.flatMap((foreignKey) => {
    const { columns, foreignTable } = foreignKey.reference();
    return columnEntries
      .filter(([, column]) => column.name === columns[0]?.name)
      .map(([field]) => ({ field, foreignTable }));
  });
}

function checkIdsAndReferences(records: UserRecords) {
  const idsByTable = new Map<unknown, Set<unknown>>();
  for (const tableKey of TABLE_KEYS) {
    const rows = getRows(records, tableKey);
    const ids = new Set<unknown>();
    rows.forEach((row, index) => {
      if (ids.has(row.id)) {
        throw new BackupError('duplicateId', { record: { tableKey, index, row }, value: row.id });
      }
      ids.add(row.id);
    });
    idsByTable.set(RECORD_TABLES[tableKey], ids);

    for (const { field, foreignTable } of listReferences(RECORD_TABLES[tableKey])) {
      const foreignIds = idsByTable.get(foreignTable);
      const isDangling = (row: (typeof rows)[number]) =>
        row[field] !== null && !foreignIds?.has(row[field]);
      refuseFirstMatch(tableKey, rows, 'missingReference', isDangling, field);
    }
  }
}

/** The limit is the form's. A shift that was left open can have any length and goes to review. */
function isTooLong(shift: ShiftData): boolean {
  const wasLeftOpen = shift.reviewReason !== null || shift.reviewedAt !== null;
  const isTyped =
    shift.status === 'planned' || (shift.startTyped && shift.endTyped && !wasLeftOpen);
  return isTyped && shift.end !== null && shift.end - shift.start > MAX_SHIFT_HOURS * HOUR_MS;
}

/** Checks the rules that span records or that the database lacks. Throws `BackupError`. */
export function checkRecords(records: UserRecords): void {
  checkIdsAndReferences(records);

  const { workplaces, payTerms, shifts } = records;
  const activeCount = workplaces.filter((workplace) => !workplace.archived).length;
  if (activeCount > MAX_ACTIVE_WORKPLACE_COUNT) {
    throw new BackupError('tooManyWorkplaces', { value: activeCount });
  }

  const idsWithTerms = new Set(payTerms.map((terms) => terms.workplaceId));
  refuseFirstMatch('workplaces', workplaces, 'missingTerms', ({ id }) => !idsWithTerms.has(id));
  refuseFirstMatch('shifts', shifts, 'shiftTooLong', isTooLong);
}
