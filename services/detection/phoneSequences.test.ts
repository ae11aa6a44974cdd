import { createScenario, DISTANT_PIN, parseTime } from '~/test/detectionScenario';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

test('sequence 1: a launch at home and a launch mid-shift change nothing', async () => {
  await scenario.exit('Mon 06:00');
  expect(scenario.dumpTables().flat()).toEqual([]);

  await scenario.enter('Mon 07:00');
  const tablesBefore = scenario.dumpTables();
  await scenario.enter('Mon 12:00');
  expect(scenario.dumpTables()).toEqual(tablesBefore);
});

test('sequence 2: exits for all regions at registration store no shift', async () => {
  await scenario.exit('Mon 06:00');
  await scenario.exit('Mon 06:00', scenario.addWorkplace(DISTANT_PIN));

  expect(scenario.getShifts()).toEqual([]);
});

test('sequence 3: two enters and one exit store one shift of 720 minutes', async () => {
  await scenario.enter('Mon 07:00');
  await scenario.visit('Mon 07:00', 'Mon 19:00');

  expect(scenario.getShifts()).toMatchObject([{ status: 'closed', countedMinutes: 720 }]);
});

test('sequence 4: a re-registration while inside leaves the start unchanged', async () => {
  await scenario.enter('Mon 07:00');
  await scenario.enter('Mon 16:30');

  expect(scenario.formatShifts()).toEqual(['open Mon 07:00']);
});

test('sequence 5: exit and enter pairs seconds apart store one shift', async () => {
  await scenario.enter('Mon 07:00');
  for (const time of ['Mon 07:01', 'Mon 07:03', 'Mon 07:30', 'Mon 13:00']) {
    await scenario.exit(time);
    await scenario.enter(parseTime(time) + 5000);
  }
  await scenario.exit('Mon 19:00');

  expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Mon 19:00']);
  expect(scenario.getReviewKinds()).toEqual([]);
});

test('sequence 6: an exit and an enter 25 minutes later keep a planned shift whole', async () => {
  scenario.plan('Mon 07:00', 'Mon 19:00');
  await scenario.visit('Mon 07:00', 'Mon 12:00');
  await scenario.visit('Mon 12:25', 'Mon 19:00');

  expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Mon 19:00']);
  expect(scenario.getExpectedCents()).toBe(150_000);
});

test('sequence 6: without a plan, the second shift needs confirmation', async () => {
  await scenario.visit('Mon 07:00', 'Mon 12:00');
  await scenario.visit('Mon 12:25', 'Mon 19:00');

  expect(scenario.getReviewKinds()).toEqual(['followsPreviousShift']);
  expect(scenario.getExpectedCents()).toBe(150_000);
});

test('sequence 7: an exit and an enter that arrive together the next day lead to a review', async () => {
  await scenario.visit('Mon 07:00', 'Tue 07:00');
  await scenario.visit('Tue 07:00', 'Tue 19:00');

  expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Tue 19:00']);
  expect(scenario.getReviewKinds()).toEqual(['lateExit']);
});

test('sequence 8: an exit without an enter stores no shift', async () => {
  await scenario.exit('Mon 19:00');

  expect(scenario.getShifts()).toEqual([]);
});

test('sequence 9: without an exit the shift stays open, with a notification at 40 h', async () => {
  await scenario.enter('Mon 07:00');
  const getTitles = () => scenario.adapters.notifier.getState().sent.map(({ title }) => title);

  scenario.setTime('Tue 22:59');
  expect(getTitles()).toEqual(['Shift started']);
  scenario.setTime('Tue 23:00');
  expect(getTitles()).toEqual(['Shift started', 'Still on shift?']);
  expect(scenario.formatShifts()).toEqual(['open Mon 07:00']);
});

test('sequence 10: an exit that is replayed once location is back on goes to review', async () => {
  await scenario.visit('Mon 07:00', 'Tue 09:00');

  expect(scenario.getReviewKinds()).toEqual(['lateExit']);
});

test('sequence 11: an enter after a reboot continues the same shift', async () => {
  await scenario.enter('Mon 07:00');
  const [{ id }] = scenario.getShifts();
  await scenario.visit('Mon 11:00', 'Mon 19:00');

  expect(scenario.getShifts()).toMatchObject([{ id, status: 'closed', countedMinutes: 720 }]);
});
