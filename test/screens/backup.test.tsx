import { screen } from '@testing-library/react-native';

import { readUserRecords } from '~/database/queries/userRecords';
import { listWorkplaces } from '~/database/queries/workplaces';
import { createBackupText } from '~/services/backup/createBackupText';
import { pressControl } from '~/test/controls';
import { createTestContext } from '~/test/createTestStore';
import { insertOneOfEach } from '~/test/exportFactories';
import { insertWorkplace } from '~/test/factories';
import { flushUpdates, launchApp, renderApp } from '~/test/renderApp';

const insertOldWorkplace = (context) => insertWorkplace(context, { name: 'Hospital Antigo' });
const listNames = (database) => listWorkplaces(database).map((workplace) => workplace.name);

async function pressAndWait(name) {
  await pressControl(name);
  await flushUpdates(200);
}

async function chooseBackup(adapters, editText = (text) => text) {
  const context = await createTestContext();
  insertOneOfEach(context);
  insertWorkplace(context, { id: 'z', name: 'Hospital São Lucas' });
  adapters.files.setState({ pickedText: editText(createBackupText(context)) });
  await pressAndWait('Choose file');
}

test('acceptance check 10: the JSON export contains one record of each entity', async () => {
  const { adapters } = await renderApp({
    path: '/backup',
    plan: 'free',
    seed: (context) => insertOneOfEach(context),
  });

  await pressAndWait('Export');

  const [{ fileName, text }] = adapters.files.getState().shared;
  expect(fileName).toBe('rendeu-backup-2026-10-21.json');
  expect(JSON.parse(text)).toMatchObject({
    user: { id: 'test-account', plan: 'free' },
    profile: { dependents: 2 },
    workplaces: [{ name: 'UPA Vila Mariana' }],
    payTerms: [{ rateCents: 150_000 }],
    recurrences: [{ id: 'series' }],
    shifts: [{ countedMinutes: 720 }],
    procedures: [{ name: 'Intubação orotraqueal' }],
    payments: [{ amountCents: 100_000 }],
    payItems: [{ name: 'Plano de saúde' }],
    invoices: [{ number: 'NF-41' }],
    taxSlips: [{ description: 'DAS' }],
    taxTables: expect.arrayContaining([expect.objectContaining({ validFrom: '2026-01-01' })]),
    referrals: { creditedCount: 0 },
    widgetSnapshot: { shiftsDone: 1 },
  });
  expect(text).not.toContain('test-token');
  expect(screen.getByText('Last file created: 21 Oct 2026, 14:42')).toBeOnTheScreen();
});

test('a failed export is shown and is not recorded as the last export', async () => {
  const { adapters } = await renderApp({ path: '/backup' });
  jest.spyOn(adapters.files, 'shareJson').mockRejectedValue(new Error('No space left on device'));

  await pressAndWait('Export');

  expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
  expect(screen.getByText('No export yet')).toBeOnTheScreen();
});

test('the preview gives the date range and the plan limit before anything changes', async () => {
  const { adapters, database } = await renderApp({
    path: '/backup',
    plan: 'free',
    seed: insertOldWorkplace,
  });

  await chooseBackup(adapters);

  expect(screen.getByText('Shifts from 5 Oct 2026 to 5 Oct 2026')).toBeOnTheScreen();
  expect(screen.getByText(/so 1 will be archived/)).toBeOnTheScreen();
  expect(screen.getByText(/replaces everything/)).toBeOnTheScreen();
  expect(listNames(database)).toEqual(['Hospital Antigo']);
});

test('a refused file names its cause and changes nothing', async () => {
  const { adapters, database } = await renderApp({ path: '/backup', seed: insertOldWorkplace });
  const records = readUserRecords(database);

  await chooseBackup(adapters, (text) => text.slice(0, 500));

  expect(screen.getByText(/incomplete or is not valid JSON/)).toBeOnTheScreen();
  expect(readUserRecords(database)).toEqual(records);
  expect(adapters.crashReporter.getState().errors).toEqual([]);
});

test('restoring into an empty account leads to Home', async () => {
  const { adapters, getPathname } = await renderApp({ path: '/backup' });
  await chooseBackup(adapters);

  await pressAndWait('Restore');

  expect(getPathname()).toBe('/');
  expect(adapters.widget.getState().snapshots[0].receivableCents).toBe(50_000);
});

test('a restore can be undone after a relaunch', async () => {
  const { adapters, database, unmount } = await renderApp({
    path: '/backup',
    seed: insertOldWorkplace,
  });
  await chooseBackup(adapters);
  await pressAndWait('Restore');
  expect(listNames(database)).toEqual(['UPA Vila Mariana', 'Hospital São Lucas']);
  unmount();
  await launchApp(adapters, '/backup');

  await pressAndWait('Undo restore');
  await pressAndWait('Go back to the old data');

  expect(listNames(database)).toEqual(['Hospital Antigo']);
  expect(screen.queryByRole('button', { name: 'Undo restore' })).toBeNull();
});

test('deleting the undo copy keeps the restored data', async () => {
  const { adapters, database } = await renderApp({ path: '/backup', seed: insertOldWorkplace });
  await chooseBackup(adapters);
  await pressAndWait('Restore');

  await pressAndWait('Delete the copy');
  await pressAndWait('Delete');

  expect(screen.queryByRole('button', { name: 'Undo restore' })).toBeNull();
  expect(listNames(database)).toEqual(['UPA Vila Mariana', 'Hospital São Lucas']);
});
