import { createScenario, DISTANT_PIN, HOURLY_TERMS } from '~/test/detectionScenario';

describe('cases that add no pay without an answer', () => {
  test('a 15-minute errand', async () => {
    const scenario = await createScenario();
    await scenario.visit('Mon 10:00', 'Mon 10:15');
    expect(scenario.getTotals()).toMatchObject({
      expectedCents: 0,
      unconfirmed: { shiftCount: 1, amountCents: 150_000 },
    });
  });

  test('a 15-minute errand under hourly pay', async () => {
    const scenario = await createScenario({ terms: HOURLY_TERMS });
    await scenario.visit('Mon 10:00', 'Mon 10:15');
    expect(scenario.getExpectedCents()).toBe(0);
  });

  test('an arrival that matches the end of a missed plan of a second contract in the building', async () => {
    const scenario = await createScenario();
    const otherContract = scenario.addWorkplace();
    scenario.plan('Mon 19:00', 'Tue 07:00', {}, otherContract);
    scenario.plan('Tue 07:00', 'Tue 19:00');
    await scenario.enter('Tue 06:50');
    await scenario.enter('Tue 06:50', otherContract);
    await scenario.exit('Tue 19:00');
    await scenario.exit('Tue 19:00', otherContract);
    expect(scenario.getExpectedCents()).toBe(150_000);
  });

  test.each([
    ['planned', true],
    ['unplanned', false],
  ])('a lunch break in a shift that is %s', async (_, isPlanned) => {
    const scenario = await createScenario();
    if (isPlanned) scenario.plan('Mon 07:00', 'Mon 19:00');
    await scenario.visit('Mon 07:00', 'Mon 12:00');
    await scenario.visit('Mon 13:00', 'Mon 19:00');
    expect(scenario.getExpectedCents()).toBe(150_000);
  });

  test.each([
    ['neither is planned', false, 0],
    ['one is planned', true, 150_000],
  ])('two contracts in one building when %s', async (_, isPlanned, expectedCents) => {
    const scenario = await createScenario();
    const secondContract = scenario.addWorkplace({ terms: HOURLY_TERMS });
    if (isPlanned) scenario.plan('Mon 07:00', 'Mon 19:00');
    await scenario.enter('Mon 07:00');
    await scenario.visit('Mon 07:00', 'Mon 19:00', secondContract);
    await scenario.exit('Mon 19:00');
    expect(scenario.getExpectedCents()).toBe(expectedCents);
  });

  test.each([
    ['flat pay counts one shift', {}, 150_000],
    ['hourly pay counts nothing', HOURLY_TERMS, 0],
  ])('an exit a day late: %s', async (_, terms, expectedCents) => {
    const scenario = await createScenario({ terms });
    await scenario.visit('Mon 07:00', 'Tue 19:00');
    expect(scenario.getReviewKinds()).toEqual(['lateExit']);
    expect(scenario.getExpectedCents()).toBe(expectedCents);
  });

  test("an exit a day late that covers the next day's planned shift", async () => {
    const scenario = await createScenario();
    scenario.plan('Mon 07:00', 'Mon 19:00');
    scenario.plan('Tue 07:00', 'Tue 19:00');
    await scenario.visit('Mon 07:00', 'Tue 19:00');
    expect(scenario.formatShifts()).toEqual([
      'closed Mon 07:00 – Mon 19:00',
      'closed Tue 07:00 – Tue 19:00',
    ]);
    expect(scenario.getReviewKinds()).toEqual(['missingArrival']);
    expect(scenario.getExpectedCents()).toBe(150_000);
  });

  test('an hourly shift that began 12 h before its plan', async () => {
    const scenario = await createScenario({ terms: HOURLY_TERMS });
    scenario.plan('Mon 19:00', 'Tue 07:00');
    await scenario.visit('Mon 07:00', 'Tue 07:00');
    expect(scenario.getExpectedCents()).toBe(0);
    scenario.answer('setEnd');
    expect(scenario.formatShifts()).toEqual(['closed Mon 19:00 – Tue 07:00']);
  });

  test('a planned shift whose exit comes hours after an arrival elsewhere', async () => {
    const scenario = await createScenario({ terms: HOURLY_TERMS });
    scenario.plan('Mon 07:00', 'Mon 19:00');
    await scenario.enter('Mon 07:00');
    await scenario.visit('Mon 14:00', 'Mon 20:00', scenario.addWorkplace(DISTANT_PIN));
    await scenario.exit('Mon 20:00');
    expect(scenario.getReviewKinds()).toEqual(['overlap']);
    expect(scenario.getExpectedCents()).toBe(150_000);
  });
});

describe('thresholds', () => {
  test.each([
    [{}, 'Mon 08:59', ['shortDuration']],
    [{}, 'Mon 09:00', []],
    [HOURLY_TERMS, 'Mon 07:30', ['shortDuration']],
    [{ ...HOURLY_TERMS, fixedWindowH: 6 }, 'Mon 07:30', ['shortDuration']],
    [{}, 'Mon 22:00', []],
    [{}, 'Mon 22:01', ['lateExit']],
    [{ fixedWindowH: 6 }, 'Mon 16:01', ['lateExit']],
  ])('with terms %j, a visit from 07:00 to %s raises %j', async (terms, end, expectedKinds) => {
    const scenario = await createScenario({ terms });
    await scenario.visit('Mon 07:00', end);
    expect(scenario.getReviewKinds()).toEqual(expectedKinds);
  });

  test.each([
    ['Mon 19:00', ['followsPreviousShift']],
    ['Mon 19:01', []],
  ])('after a shift that ends at 13:00, an enter on %s raises %j', async (start, expectedKinds) => {
    const scenario = await createScenario();
    await scenario.visit('Mon 07:00', 'Mon 13:00');
    await scenario.visit(start, 'Tue 07:00');
    expect(scenario.getReviewKinds()).toEqual(expectedKinds);
  });

  test.each([
    ['Mon 07:10', []],
    ['Mon 07:11', ['overlap']],
  ])('a visit from 07:00 and another shift until %s raise %j', async (end, expectedKinds) => {
    const scenario = await createScenario();
    scenario.addShift('Mon 01:00', end, {}, scenario.addWorkplace());
    await scenario.visit('Mon 07:00', 'Mon 19:00');
    expect(scenario.getReviewKinds()).toEqual(expectedKinds);
  });

  test.each([
    ['a distant workplace', DISTANT_PIN, ['missingExit']],
    ['a neighbouring workplace', { lat: -23.585 }, []],
  ])('an arrival at %s during an open shift raises its review', async (_, pin, expectedKinds) => {
    const scenario = await createScenario();
    await scenario.enter('Mon 07:00');
    await scenario.enter('Mon 19:30', scenario.addWorkplace(pin));
    expect(scenario.getReviewKinds()).toEqual(expectedKinds);
  });
});

test('an exit that trails the next arrival by two minutes withdraws the review', async () => {
  const scenario = await createScenario();
  await scenario.enter('Mon 07:00');
  await scenario.enter('Mon 19:30', scenario.addWorkplace(DISTANT_PIN));

  await scenario.exit('Mon 19:32');

  expect(scenario.getReviewKinds()).toEqual([]);
  expect(scenario.getExpectedCents()).toBe(150_000);
});

test('a shift longer than 168 h can only be shortened or discarded', async () => {
  const scenario = await createScenario();

  await scenario.visit('Mon 07:00', '2026-10-28 07:00');

  expect(scenario.getReviews()[0].answers).toEqual(['setEnd', 'discard']);
});

test.each([
  ['is still running', {}, {}, 'Mon 18:59'],
  ['was transferred', {}, { transferredTo: 'Ana' }, 'Tue 07:00'],
  [
    'is at a workplace that a downgrade archived',
    { archived: true, archivedByDowngrade: true },
    {},
    'Tue 07:00',
  ],
])('a planned shift that %s raises no review', async (_, workplaceFields, shiftFields, now) => {
  const scenario = await createScenario(workplaceFields);
  scenario.plan('Mon 07:00', 'Mon 19:00', shiftFields);
  scenario.setTime(now);

  expect(scenario.getReviewKinds()).toEqual([]);
});

test('a shift missed before the job ended can still be marked as worked', async () => {
  const scenario = await createScenario({ archived: true });
  scenario.plan('Mon 07:00', 'Mon 19:00');
  scenario.setTime('Tue 07:00');

  scenario.answer('worked');

  expect(scenario.getExpectedCents()).toBe(150_000);
});
