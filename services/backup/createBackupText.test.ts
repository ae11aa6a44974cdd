import { getTableColumns, getTableName, is, Table } from 'drizzle-orm';

import { savePurchase } from '~/database/queries/account';
import { RECORD_TABLES, TABLE_KEYS } from '~/database/queries/userRecords';
import * as schema from '~/database/schema';
import { createBackupText } from '~/services/backup/createBackupText';
import { setTestPlan } from '~/test/accountFactories';
import { createTestContext } from '~/test/createTestStore';
import { insertOneOfEach } from '~/test/exportFactories';

async function createSeededContext() {
  const context = await createTestContext();
  setTestPlan(context, 'free', { inviteCode: 'ABCD2345', creditedReferralCount: 3 });
  insertOneOfEach(context);
  return context;
}

async function exportFile() {
  return JSON.parse(createBackupText(await createSeededContext()));
}

test('every table is restored or is listed here as left out', () => {
  const restoredTables = Object.values(RECORD_TABLES);
  const otherTableNames = Object.values(schema)
    .filter((table) => is(table, Table) && !restoredTables.includes(table))
    .map(getTableName);

  expect(otherTableNames.sort()).toEqual([
    'accounts',
    'presence_states',
    'profile',
    'purchases',
    'restore_undo_copies',
    'tax_tables',
  ]);
});

test.each(TABLE_KEYS)('%s is exported with every column', async (tableKey) => {
  const [row] = (await exportFile())[tableKey];

  expect(Object.keys(row)).toEqual(Object.keys(getTableColumns(RECORD_TABLES[tableKey])));
});

test('the profile is exported with every column that the user enters', async () => {
  const { profile } = await exportFile();
  const omittedFields = Object.keys(getTableColumns(schema.profile)).filter(
    (field) => !(field in profile)
  );

  expect(omittedFields).toEqual(['id', 'lastExportAt']);
});

test('instants are ISO 8601 text in UTC', async () => {
  const file = await exportFile();

  expect(file.exportedAt).toBe('2026-10-21T17:42:00Z');
  expect(file.shifts[0]).toMatchObject({
    start: '2026-10-05T22:00:00Z',
    end: '2026-10-06T10:00:00Z',
    plannedStart: null,
  });
});

test('the user, referrals, tax tables and widget snapshot are included', async () => {
  const file = await exportFile();

  expect(file.user).toMatchObject({ id: 'test-account', email: 'dev@example.com', plan: 'free' });
  expect(file.referrals).toEqual({ inviteCode: 'ABCD2345', creditedCount: 3 });
  expect(file.taxTables.map((table) => table.validFrom)).toContain('2026-01-01');
  expect(file.widgetSnapshot).toEqual({
    month: '2026-10',
    hours: 12,
    shiftsDone: 1,
    receivableCents: 50_000,
    updatedAt: '2026-10-21T17:42:00Z',
  });
});

test('the store receipt is not exported', async () => {
  const context = await createSeededContext();
  const purchase = { productId: 'max_lifetime', expiresAt: null, receipt: 'secret-receipt' };
  savePurchase(context.database, { ...purchase, status: schema.purchases.status.enumValues[0] });

  expect(createBackupText(context)).not.toContain('secret-receipt');
});
