import { deleteShifts } from '~/database/queries/shifts';
import { recordOpenShiftDeletion } from '~/services/detection/closeShift';
import { resetDetection } from '~/services/detection/resetDetection';
import { createScenario, parseTime } from '~/test/detectionScenario';

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

describe('Start now', () => {
  test('opens the matching planned shift with a typed start', () => {
    const { id } = scenario.plan('Mon 07:00', 'Mon 19:00');
    scenario.startNow('Mon 06:50');
    expect(scenario.getShifts()).toMatchObject([
      { id, status: 'open', source: 'manual', start: parseTime('Mon 06:50'), startTyped: true },
    ]);
  });

  test('opens a chosen planned shift outside its match window', () => {
    const { id } = scenario.plan('Mon 07:00', 'Mon 19:00');
    scenario.startNow('Mon 04:00', { plannedShiftId: id });
    expect(scenario.formatShifts()).toEqual(['open Mon 04:00']);
  });

  test('works without detection', async () => {
    scenario = await createScenario({ detectionEnabled: false, lat: null, lng: null });
    scenario.startNow('Mon 07:00');
    scenario.closeNow('Mon 08:00');
    expect(scenario.getExpectedCents()).toBe(150_000);
  });

  test('gives a shift that an early exit does not discard', async () => {
    scenario.startNow('Mon 07:00');
    await scenario.exit('Mon 07:05');
    expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Mon 07:05']);
    expect(scenario.getReviewKinds()).toEqual(['shortDuration']);
  });

  test('resumes a planned shift that a false exit closed', async () => {
    scenario.plan('Mon 07:00', 'Mon 19:00');
    await scenario.visit('Mon 07:00', 'Mon 10:00');
    scenario.startNow('Mon 10:30');
    expect(scenario.formatShifts()).toEqual(['open Mon 07:00']);
  });

  test('is refused while a shift is open', async () => {
    await scenario.enter('Mon 07:00');
    expect(scenario.startNow('Mon 08:00')).toBe('alreadyOpen');
  });

  test('is refused inside a closed shift', () => {
    scenario.addShift('Mon 07:00', 'Mon 19:00');
    expect(scenario.startNow('Mon 08:00')).toBe('insideClosedShift');
  });
});

describe('Close now', () => {
  beforeEach(() => scenario.enter('Mon 07:00'));

  test('keeps its end when the exit follows', async () => {
    scenario.closeNow('Mon 15:00');
    await scenario.exit('Mon 15:30');
    expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Mon 15:00']);
  });

  test.each([
    ['Mon 15:01', 1],
    ['Mon 23:00', 1],
    ['Mon 23:01', 2],
  ])('at 15:00 and a repeated enter on %s give %i shifts', async (time, expectedCount) => {
    scenario.closeNow('Mon 15:00');
    await scenario.enter(time);
    expect(scenario.getShifts()).toHaveLength(expectedCount);
  });

  test('lets a repeated enter open another planned shift', async () => {
    scenario.closeNow('Mon 15:00');
    scenario.plan('Mon 19:00', 'Tue 07:00');
    await scenario.enter('Mon 18:55');
    expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Mon 15:00', 'open Mon 18:55']);
  });

  test.each([
    ['Mon 15:40', 1],
    ['Mon 15:41', 2],
  ])('then an exit at 15:30 and an enter on %s give %i shifts', async (time, expectedCount) => {
    scenario.closeNow('Mon 15:00');
    await scenario.exit('Mon 15:30');
    await scenario.enter(time);
    expect(scenario.getShifts()).toHaveLength(expectedCount);
  });

  test('after a 15-minute errand adds no pay', () => {
    expect(scenario.closeNow('Mon 07:15').result).toBe('needsReview');
    expect(scenario.getExpectedCents()).toBe(0);
  });

  test('days later adds no pay until the review is answered', () => {
    expect(scenario.closeNow('Thu 10:00').result).toBe('needsReview');
    expect(scenario.getReviewKinds()).toEqual(['lateExit']);
    expect(scenario.getExpectedCents()).toBe(0);
  });

  test('within the first minute cancels the shift', () => {
    expect(scenario.closeNow('Mon 07:00').result).toBe('cancelled');
    expect(scenario.getShifts()).toEqual([]);
  });

  test('within the first minute keeps a shift that has a procedure', () => {
    scenario.addProcedure(scenario.getShifts()[0]);
    scenario.closeNow('Mon 07:00');
    expect(scenario.formatShifts()).toEqual(['closed Mon 07:00 – Mon 07:01']);
  });

  test.each(['Mon 07:00', 'Mon 15:00'])('on %s can be undone', (time) => {
    const tablesBefore = scenario.dumpTables();
    scenario.commit(scenario.closeNow(time).undo);
    expect(scenario.dumpTables()).toEqual(tablesBefore);
  });
});

test('a relaunch does not reopen a planned shift that Close now cancelled', async () => {
  scenario.plan('Mon 07:00', 'Mon 19:00');
  await scenario.enter('Mon 07:00');
  scenario.closeNow('Mon 07:00');

  await scenario.enter('Mon 07:30');

  expect(scenario.formatShifts()).toEqual(['planned Mon 07:00 – Mon 19:00']);
});

test('a relaunch does not replace an open shift that the user deleted', async () => {
  await scenario.enter('Mon 07:00');
  scenario.setTime('Mon 17:00');
  scenario.commit((context) => {
    recordOpenShiftDeletion(context, scenario.workplace.id);
    deleteShifts(context.database, [scenario.getShifts()[0].id]);
  });

  await scenario.enter('Mon 17:05');

  expect(scenario.getShifts()).toEqual([]);
});

test('stopping detection forgets the presence and asks for the end of the open shift', async () => {
  await scenario.enter('Mon 07:00');
  scenario.setTime('Mon 11:00');

  scenario.commit((context) => resetDetection(context, scenario.workplace.id));

  expect(scenario.readTable('presenceStates')).toEqual([]);
  expect(scenario.getReviews()).toMatchObject([
    { kind: 'detectionStopped', suggestedTimes: { end: parseTime('Mon 11:00') } },
  ]);
});
