import { defineTask } from 'expo-task-manager';

import { listOpenShifts } from '~/database/queries/shifts';
import { defineGeofenceTask } from '~/native/geofenceTask';
import { openActiveAccountStore } from '~/services/accountStore';
import { createTestAdapters } from '~/test/createTestAdapters';
import { createScenario } from '~/test/detectionScenario';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const ENTER = { eventType: 1, region: { identifier: 'upa', state: 1 } };
const EXIT = { eventType: 2, region: { identifier: 'upa', state: 2 } };

/** Starts a new process: fresh adapters on the stored file, no open database and no React tree. */
async function startCold() {
  const scenario = await createScenario({ id: 'upa' });
  const fileBytes = scenario.adapters.databases.readFile('test-account');
  const adapters = await createTestAdapters({ databaseFiles: [['test-account', fileBytes]] });
  adapters.deviceStore.set('activeAccountId', 'test-account');
  defineGeofenceTask(adapters);
  const [, runTask] = defineTask.mock.lastCall;
  const readOpenShifts = async () =>
    listOpenShifts((await openActiveAccountStore(adapters)).database);
  return { adapters, runTask, readOpenShifts };
}

test('an enter on a cold start opens a shift and updates the device before the task ends', async () => {
  const { adapters, runTask, readOpenShifts } = await startCold();

  await runTask({ data: ENTER, error: null });

  expect(adapters.notifier.getState()).toMatchObject({
    sent: [{ title: 'Shift started' }],
    scheduled: [{ title: 'Still on shift?' }],
  });
  expect(adapters.widget.getState().snapshots).not.toEqual([]);
  expect(await readOpenShifts()).toMatchObject([{ start: Date.parse('2026-10-21T17:42:00Z') }]);
});

test.each([
  ['an exit closes the shift', { data: EXIT, error: null }, 0],
  [
    'an exit to the unknown state is ignored',
    { data: { ...EXIT, region: { identifier: 'upa', state: 0 } }, error: null },
    1,
  ],
  ['a task error is ignored', { data: null, error: { message: 'Geofencing not available.' } }, 1],
])('%s', async (_, taskBody, expectedOpenCount) => {
  const { adapters, runTask, readOpenShifts } = await startCold();
  await runTask({ data: ENTER, error: null });
  adapters.clock.advance(8 * 3_600_000);

  await runTask(taskBody);

  expect(await readOpenShifts()).toHaveLength(expectedOpenCount);
});

test('a database that does not open is reported, and the task still finishes', async () => {
  const { adapters, runTask } = await startCold();
  adapters.openDatabase = () => Promise.reject(new Error('unable to open database file'));

  await runTask({ data: ENTER, error: null });

  expect(adapters.crashReporter.getState().errors).toHaveLength(1);
});
