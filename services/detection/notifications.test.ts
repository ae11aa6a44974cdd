import { createScenario } from '~/test/detectionScenario';

let scenario;
let notifier;

beforeEach(async () => {
  scenario = await createScenario();
  notifier = scenario.adapters.notifier;
});

const listOpenShiftSchedule = () =>
  notifier.getState().scheduled.filter(({ path }) => path === '/review');

test('opening and closing each post a notification', async () => {
  await scenario.visit('Mon 07:00', 'Mon 19:00');

  expect(notifier.getState().sent).toEqual([
    { title: 'Shift started', body: 'UPA Vila Mariana · arrived at 07:00' },
    { title: 'Shift recorded', body: 'UPA Vila Mariana · 07:00 – 19:00' },
  ]);
});

test.each([
  ['Mon 07:05', 'Visita rápida ignorada'],
  ['Mon 07:30', 'Um plantão para conferir'],
])('an exit on %s posts "%s" in the chosen language', async (end, expectedTitle) => {
  scenario.adapters.deviceStore.set('language', 'pt-BR');

  await scenario.visit('Mon 07:00', end);

  expect(notifier.getState().sent[1].title).toBe(expectedTitle);
});

test('the 40 h notification is scheduled on opening and cancelled on closing', async () => {
  await scenario.enter('Mon 07:00');
  expect(listOpenShiftSchedule()).toMatchObject([{ deliverAt: Date.parse('2026-10-21T02:00Z') }]);

  await scenario.exit('Mon 19:00');
  expect(listOpenShiftSchedule()).toEqual([]);
});

test('a shift reopened after 40 h is reported at once', async () => {
  await scenario.visit('Mon 07:00', 'Tue 22:58');

  await scenario.enter('Tue 23:03');

  expect(notifier.getState().sent.pop().title).toBe('Still on shift?');
});

test('detection works silently when notifications are refused', async () => {
  notifier.setState({ hasPermission: false });

  await scenario.visit('Mon 07:00', 'Mon 19:00');

  expect(notifier.getState().sent).toEqual([]);
  expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Mon 19:00']);
});

test('a failed notification is reported and does not affect the shift', async () => {
  notifier.notify = () => Promise.reject(new Error('unavailable'));

  await scenario.enter('Mon 07:00');

  expect(scenario.formatShifts()).toEqual(['open Mon 07:00']);
  expect(scenario.adapters.crashReporter.getState().errors).toHaveLength(1);
});
