import { countRows, TABLE_KEYS, type UserRecords } from '~/database/queries/userRecords';
import { FREE_ACTIVE_WORKPLACE_COUNT } from '~/domain/limits';
import type { ShiftData } from '~/domain/shifts/shift';
import { toLocalDate } from '~/domain/timeZones';
import { readHasProAccess } from '~/services/account/plan';
import type { DatabaseContext } from '~/services/databaseContext';

function findShiftDateRange({ shifts, workplaces }: UserRecords) {
  if (shifts.length === 0) return null;
  function getStartDate(shift: ShiftData) {
    const workplace = workplaces.find(({ id }) => id === shift.workplaceId);
    return toLocalDate(shift.start, workplace?.timeZone ?? 'UTC');
  }
  return {
    fromDate: getStartDate(
      shifts.reduce((first, shift) => (shift.start < first.start ? shift : first))
    ),
    toDate: getStartDate(shifts.reduce((last, shift) => (shift.start > last.start ? shift : last))),
  };
}

/** Compares the records of a file with those that they would replace. */
export function summarizeBackup({ database, now }: DatabaseContext, records: UserRecords) {
  const activeCount = records.workplaces.filter((workplace) => !workplace.archived).length;
  const tables = TABLE_KEYS.map((tableKey) => ({
    tableKey,
    fileCount: records[tableKey].length,
    currentCount: countRows(database, tableKey),
  }));
  return {
    tables: tables.filter(({ fileCount, currentCount }) => fileCount + currentCount > 0),
    replacesRecords: tables.some(({ currentCount }) => currentCount > 0),
    shiftDateRange: findShiftDateRange(records),
    overLimitWorkplaceCount: readHasProAccess(database, now)
      ? 0
      : Math.max(activeCount - FREE_ACTIVE_WORKPLACE_COUNT, 0),
  };
}

export type BackupSummary = ReturnType<typeof summarizeBackup>;
