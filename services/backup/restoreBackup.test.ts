import { findAccount } from '~/database/queries/account';
import { findOpenShift } from '~/database/queries/detectionShifts';
import { updateProfile } from '~/database/queries/profile';
import { findRestoredAt } from '~/database/queries/restoreUndoCopy';
import { getShift } from '~/database/queries/shifts';
import { listCachedTaxTables } from '~/database/queries/taxTables';
import { readUserRecords } from '~/database/queries/userRecords';
import { listWorkplaces } from '~/database/queries/workplaces';
import { presenceStates } from '~/database/schema';
import { SAMPLE_DATA } from '~/dev/sampleData';
import { wipeAccount } from '~/services/account/wipeAccount';
import { closeAccountStore, openAccountStore } from '~/services/accountStore';
import { createBackupText } from '~/services/backup/createBackupText';
import { readBackup } from '~/services/backup/readBackup';
import { restoreBackup, undoRestore } from '~/services/backup/restoreBackup';
import { commitChange } from '~/services/commitChange';
import { createDatabaseContext } from '~/services/databaseContext';
import { handleGeofenceEvent } from '~/services/detection/handleGeofenceEvent';
import { setTestPlan } from '~/test/accountFactories';
import { createTestStore } from '~/test/createTestStore';
import { buildPickedFile, insertOneOfEach } from '~/test/exportFactories';

async function createAccount(seed, plan = 'pro') {
  const store = await createTestStore();
  const context = createDatabaseContext(store.database, store.adapters);
  setTestPlan(context, plan);
  seed?.(context);
  return { ...store, context };
}

async function createExport(seed, plan) {
  return createBackupText((await createAccount(seed, plan)).context);
}

async function restoreText(store, text) {
  const { records } = await readBackup(store.database, buildPickedFile(text));
  await commitChange(store, (context) => restoreBackup(context, records)).deviceSynced;
}

test.each(['physician', 'longValues', 'usualHistory'])(
  'exporting the restored %s data gives the same file',
  async (name) => {
    const text = await createExport(SAMPLE_DATA[name]);
    const account = await createAccount(insertOneOfEach);

    await restoreText(account, text);

    expect(createBackupText(account.context)).toBe(text);
  }
);

test('text with quotes, line breaks, emoji and U+FFFD survives', async () => {
  const name = `'); "a"\n\\ 🩺 \ufffd`;
  const text = await createExport(({ database }) => updateProfile(database, { name }));
  const account = await createAccount();

  await restoreText(account, text);

  expect(readUserRecords(account.database).profile.name).toBe(name);
});

test("a shift's derived fields are recalculated", async () => {
  const file = JSON.parse(await createExport(insertOneOfEach));
  Object.assign(file.shifts[0], { amountCents: 1, countedMinutes: 1, startDate: '2020-01-01' });
  const account = await createAccount();

  await restoreText(account, JSON.stringify(file));

  expect(getShift(account.database, 'shift')).toMatchObject({
    amountCents: 150_000,
    countedMinutes: 720,
    startDate: '2026-10-05',
  });
});

test('the account, plan, referrals and tax tables of the file are ignored', async () => {
  const file = JSON.parse(await createExport(insertOneOfEach, 'max'));
  Object.assign(file.user, { id: 'other-account', proUntil: '2099-01-01T00:00:00Z' });
  file.referrals = { inviteCode: 'EDITED23', creditedCount: 12 };
  const account = await createAccount(undefined, 'free');

  await restoreText(account, JSON.stringify(file));

  expect(findAccount(account.database)).toMatchObject({
    id: 'test-account',
    plan: 'free',
    proUntil: null,
    inviteCode: null,
    creditedReferralCount: 0,
  });
  expect(listCachedTaxTables(account.database)).toEqual([]);
});

test('on the free plan only the oldest workplace stays active', async () => {
  const account = await createAccount(undefined, 'free');

  await restoreText(account, await createExport(SAMPLE_DATA.physician));

  const archivedFlags = listWorkplaces(account.database).map((workplace) => workplace.archived);
  expect(archivedFlags).toEqual([false, true, true]);
});

test('the geofence state is reset', async () => {
  const account = await createAccount(insertOneOfEach);
  const text = createBackupText(account.context);
  await handleGeofenceEvent(account.adapters, { type: 'enter', workplaceId: 'upa' });
  expect(account.database.select().from(presenceStates).all()).toHaveLength(1);

  await restoreText(account, text);

  expect(account.database.select().from(presenceStates).all()).toEqual([]);
});

test('a geofence event that is in flight during a restore applies to the restored records', async () => {
  const account = await createAccount(insertOneOfEach);
  const file = buildPickedFile(createBackupText(account.context));
  const { records } = await readBackup(account.database, file);

  const handled = handleGeofenceEvent(account.adapters, { type: 'enter', workplaceId: 'upa' });
  commitChange(account, (context) => restoreBackup(context, records));
  await handled;

  expect(findOpenShift(account.database, 'upa')).toMatchObject({ start: account.context.now });
});

test('a restore can be undone after the database is reopened', async () => {
  const account = await createAccount(SAMPLE_DATA.physician);
  const records = readUserRecords(account.database);
  await restoreText(account, await createExport(insertOneOfEach));
  await closeAccountStore(account.adapters, account.accountId);
  const store = await openAccountStore(account.adapters, account.accountId);

  commitChange(store, undoRestore);

  expect(readUserRecords(store.database)).toEqual(records);
  expect(findRestoredAt(store.database)).toBeNull();
});

test('deleting the account removes the undo copy, shared files and widget data', async () => {
  const account = await createAccount(insertOneOfEach);
  const { adapters } = account;
  await adapters.files.sharePdf('statement.pdf', '<html></html>');
  await restoreText(account, createBackupText(account.context));

  await wipeAccount(adapters, account.accountId);

  expect(adapters.databases.listAccountIds()).toEqual([]);
  expect(adapters.files.getState().shared).toEqual([]);
  expect(adapters.widget.getState().snapshots).toEqual([]);
});

describe('a failure at any statement leaves the data whole', () => {
  /** Fails the first statement, then the second, until `runOperation` passes the failure point. */
  async function failEachStatement(account, runOperation) {
    const readState = () => [readUserRecords(account.database), findRestoredAt(account.database)];
    const initialState = readState();
    for (let failingIndex = 0; ; failingIndex++) {
      let statementIndex = 0;
      const unsubscribe = account.adapters.databases.onStatement((sql) => {
        if (sql !== 'rollback' && statementIndex++ === failingIndex) throw new Error('disk I/O');
      });
      const hasFailed = await runOperation().then(
        () => false,
        () => true
      );
      unsubscribe();
      if (!hasFailed) return failingIndex;
      expect(readState()).toEqual(initialState);
    }
  }

  test('while checking and restoring', async () => {
    const text = await createExport(insertOneOfEach);
    const account = await createAccount((context) => insertOneOfEach(context, { name: 'Antigo' }));

    const failureCount = await failEachStatement(account, () => restoreText(account, text));

    expect(failureCount).toBeGreaterThan(50);
    expect(listWorkplaces(account.database)[0].name).toBe('UPA Vila Mariana');
  });

  test('while undoing', async () => {
    const account = await createAccount((context) => insertOneOfEach(context, { name: 'Antigo' }));
    await restoreText(account, await createExport(insertOneOfEach));

    const failureCount = await failEachStatement(account, async () =>
      commitChange(account, undoRestore)
    );

    expect(failureCount).toBeGreaterThan(20);
    expect(listWorkplaces(account.database)[0].name).toBe('Antigo');
  });
});
