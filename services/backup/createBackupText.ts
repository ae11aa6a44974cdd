import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { findAccount } from '~/database/queries/account';
import {
  getRows,
  readUserRecords,
  RECORD_TABLES,
  TABLE_KEYS,
  type TableKey,
  type UserRecords,
} from '~/database/queries/userRecords';
import type { Instant } from '~/domain/dates';
import { BACKUP_FORMAT, BACKUP_VERSION, isInstantColumn } from '~/services/backup/backupFormat';
import type { DatabaseContext } from '~/services/databaseContext';
import { getReceivables } from '~/services/ledger';
import { listTaxTableFiles } from '~/services/tax/taxTables';
import { listWidgetSnapshots } from '~/services/widget/widgetSnapshots';

function formatInstant(instant: Instant | null): string | null {
  return instant === null ? null : new Date(instant).toISOString().replace('.000Z', 'Z');
}

function serializeRows(records: UserRecords, tableKey: TableKey) {
  const instantFields = Object.entries<SQLiteColumn>(getTableColumns(RECORD_TABLES[tableKey]))
    .filter(([, column]) => isInstantColumn(column))
    .map(([field]) => field);
  return getRows(records, tableKey).map((row) => {
    const serializedRow = { ...row };
    for (const field of instantFields) {
      serializedRow[field] = formatInstant(row[field] as Instant | null);
    }
    return serializedRow;
  });
}

/** Entities that the server or the app owns. A restore ignores them. */
function readInformation(context: DatabaseContext) {
  const account = findAccount(context.database);
  const [widgetSnapshot] = listWidgetSnapshots(context, getReceivables(context));
  return {
    user: account && {
      id: account.id,
      email: account.email,
      plan: account.plan,
      planExpiresAt: formatInstant(account.planExpiresAt),
      proUntil: formatInstant(account.proUntil),
      createdAt: formatInstant(account.createdAt),
    },
    referrals: account && {
      inviteCode: account.inviteCode,
      creditedCount: account.creditedReferralCount,
    },
    taxTables: listTaxTableFiles(context.database),
    widgetSnapshot: { ...widgetSnapshot, updatedAt: formatInstant(context.now) },
  };
}

/** Returns the JSON export that docs/export-format.md describes. */
export function createBackupText(context: DatabaseContext): string {
  const records = readUserRecords(context.database);
  const file = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: formatInstant(context.now),
    profile: records.profile,
    ...Object.fromEntries(TABLE_KEYS.map((key) => [key, serializeRows(records, key)])),
    ...readInformation(context),
  };
  // An unescaped U+FFFD tells a restore that the file was re-saved in another encoding.
  return `${JSON.stringify(file, null, 2).replaceAll('\ufffd', '\\ufffd')}\n`;
}
