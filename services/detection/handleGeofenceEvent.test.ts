import { listShifts } from '~/database/queries/shifts';
import { closeAccountStore, openActiveAccountStore } from '~/services/accountStore';
import { handleGeofenceEvent } from '~/services/detection/handleGeofenceEvent';
import { createScenario, HOURLY_TERMS } from '~/test/detectionScenario';

test('acceptance check 1: an enter and an exit 8 h later store one closed shift of 480 minutes', async () => {
  const scenario = await createScenario();

  await scenario.visit('Mon 07:00', 'Mon 15:00');

  expect(scenario.getShifts()).toMatchObject([
    { status: 'closed', countedMinutes: 480, source: 'geofence', needsConfirmation: false },
  ]);
});

test('acceptance check 3: an enter and an exit 5 minutes apart store no shift', async () => {
  const scenario = await createScenario();

  await scenario.visit('Mon 07:00', 'Mon 07:05');

  expect(scenario.getShifts()).toEqual([]);
});

describe('the 10-minute limits', () => {
  test('a visit of exactly 10 minutes is stored', async () => {
    const scenario = await createScenario();
    await scenario.visit('Mon 07:00', 'Mon 07:10');
    expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Mon 07:10']);
  });

  test.each([
    ['Mon 12:10', ['closed Mon 07:00 – Mon 19:00']],
    ['Mon 12:11', ['closed Mon 07:00 – Mon 12:00', 'closed Mon 12:11 – Mon 19:00']],
  ])('after an exit at 12:00, an enter on %s gives %j', async (time, expectedShifts) => {
    const scenario = await createScenario({ terms: HOURLY_TERMS });
    await scenario.visit('Mon 07:00', 'Mon 12:00');
    await scenario.visit(time, 'Mon 19:00');
    expect(scenario.formatShifts()).toEqual(expectedShifts);
  });

  test.each([
    ['Mon 07:06', 'closed Mon 07:00 – Mon 19:00'],
    ['Mon 07:15', 'closed Mon 07:15 – Mon 19:00'],
  ])('after a visit discarded at 07:04, an enter on %s gives %s', async (time, expectedShift) => {
    const scenario = await createScenario();
    await scenario.visit('Mon 07:00', 'Mon 07:04');
    await scenario.visit(time, 'Mon 19:00');
    expect(scenario.formatShifts()).toEqual([expectedShift]);
  });

  test('a short visit with a procedure is kept for review', async () => {
    const scenario = await createScenario();
    await scenario.enter('Mon 07:00');
    scenario.addProcedure(scenario.getShifts()[0]);
    await scenario.exit('Mon 07:05');
    expect(scenario.getReviewKinds()).toEqual(['shortDuration']);
    expect(scenario.readTable('procedures')).toHaveLength(1);
  });
});

describe('ignored events', () => {
  test.each([
    ['an archived workplace', { archived: true }],
    ['a workplace with detection off', { detectionEnabled: false }],
  ])('an enter at %s changes nothing', async (_, overrides) => {
    const scenario = await createScenario(overrides);
    await scenario.enter('Mon 07:00');
    expect(scenario.dumpTables().flat()).toEqual([]);
  });

  test('an enter at an unknown workplace changes nothing', async () => {
    const scenario = await createScenario();
    await scenario.enter('Mon 07:00', { id: 'unknown' });
    expect(scenario.dumpTables().flat()).toEqual([]);
  });

  test('an enter while signed out changes nothing', async () => {
    const scenario = await createScenario();
    scenario.adapters.deviceStore.remove('activeAccountId');
    await scenario.enter('Mon 07:00');
    expect(scenario.dumpTables().flat()).toEqual([]);
  });

  test('an enter inside a closed shift opens nothing', async () => {
    const scenario = await createScenario();
    scenario.addShift('Mon 07:00', 'Mon 19:00');
    await scenario.visit('Mon 09:00', 'Mon 19:30');
    expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Mon 19:00']);
  });

  test('a repeated event runs no write', async () => {
    const scenario = await createScenario();
    await scenario.enter('Mon 07:00');
    const verbs = new Set();
    scenario.adapters.databases.onStatement((sql) => verbs.add(sql.split(' ')[0]));
    await scenario.enter('Mon 08:00');
    expect([...verbs]).toEqual(['select']);
  });
});

test('overlapping events on a cold start apply in order, each with its time of receipt', async () => {
  const scenario = await createScenario();
  await closeAccountStore(scenario.adapters, 'test-account');

  await Promise.all([
    scenario.enter('Mon 07:00'),
    scenario.exit('Mon 15:00'),
    scenario.enter('Tue 07:00'),
  ]);

  const { database } = await openActiveAccountStore(scenario.adapters);
  expect(listShifts(database, '2026-10-01', '2026-10-31')).toMatchObject([
    { status: 'closed', start: Date.parse('2026-10-19T10:00Z'), countedMinutes: 480 },
    { status: 'open', start: Date.parse('2026-10-20T10:00Z') },
  ]);
});

test('a sign-out while the database opens drops the event', async () => {
  const { adapters, workplace, getShifts } = await createScenario();

  const pendingEvent = handleGeofenceEvent(adapters, { type: 'enter', workplaceId: workplace.id });
  adapters.deviceStore.remove('activeAccountId');
  await pendingEvent;

  expect(getShifts()).toEqual([]);
});

test('an exit closes an open shift that has no stored presence, as after a restore', async () => {
  const scenario = await createScenario();
  scenario.addShift('Mon 07:00', null);

  await scenario.exit('Mon 19:00');

  expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Mon 19:00']);
});

test('an overnight shift on the last day of a month belongs to that month', async () => {
  const scenario = await createScenario();
  scenario.adapters.clock.setState({ timeZone: 'Europe/Lisbon' });

  await scenario.visit('2026-10-31 22:00', '2026-11-01 07:00');

  expect(scenario.getShifts()).toMatchObject([{ startDate: '2026-10-31' }]);
});
