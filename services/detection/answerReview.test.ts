import { saveShifts } from '~/database/queries/shifts';
import { markMissedShiftsWorked } from '~/services/detection/answerReview';
import { createScenario, DISTANT_PIN } from '~/test/detectionScenario';
import { insertPayment } from '~/test/factories';

const ARRANGE_BY_KIND = {
  shortDuration: (scenario) => scenario.visit('Mon 10:00', 'Mon 10:26'),
  async followsPreviousShift(scenario) {
    await scenario.visit('Mon 07:00', 'Mon 12:00');
    await scenario.visit('Mon 13:00', 'Mon 19:00');
  },
  overlap(scenario) {
    scenario.addShift('Mon 06:00', 'Mon 18:00', {}, scenario.addWorkplace());
    return scenario.visit('Mon 07:00', 'Mon 19:00');
  },
  lateExit: (scenario) => scenario.visit('Mon 07:00', 'Tue 07:00'),
  async openTooLong(scenario) {
    await scenario.enter('Mon 07:00');
    scenario.setTime('Tue 23:00');
  },
  async missingExit(scenario) {
    await scenario.enter('Mon 07:00');
    await scenario.enter('Mon 14:00', scenario.addWorkplace(DISTANT_PIN));
    scenario.setTime('Mon 20:00');
  },
  missingArrival(scenario) {
    scenario.plan('Mon 07:00', 'Mon 19:00');
    scenario.plan('Tue 07:00', 'Tue 19:00');
    return scenario.visit('Mon 07:00', 'Wed 06:00');
  },
  missedPlannedShift(scenario) {
    scenario.plan('Mon 07:00', 'Mon 19:00');
    scenario.setTime('Mon 19:00');
  },
};

async function createReview(kind) {
  const scenario = await createScenario();
  await ARRANGE_BY_KIND[kind](scenario);
  expect(scenario.getReviewKinds()).toEqual([kind]);
  return scenario;
}

function addUserData(scenario, shift, notes) {
  saveShifts(scenario.database, [{ ...shift, notes }]);
  scenario.addProcedure(shift);
  insertPayment(scenario.getContext(), scenario.workplace, { shiftId: shift.id, amountCents: 100 });
}

const DAY_SHIFT = 'closed Mon 07:00 – Mon 19:00';
const OTHER_SHIFT = 'closed Mon 06:00 – Mon 18:00';
const MORNING = 'closed Mon 07:00 – Mon 12:00';

describe.each([
  ['shortDuration', 'confirm', 150_000, ['closed Mon 10:00 – Mon 10:26']],
  ['shortDuration', 'discard', 0, []],
  ['followsPreviousShift', 'merge', 150_000, [DAY_SHIFT]],
  ['followsPreviousShift', 'keepBoth', 300_000, [MORNING, 'closed Mon 13:00 – Mon 19:00']],
  ['followsPreviousShift', 'discard', 150_000, [MORNING]],
  ['overlap', 'confirm', 300_000, [OTHER_SHIFT, DAY_SHIFT]],
  ['overlap', 'discard', 150_000, [OTHER_SHIFT]],
  ['lateExit', 'keep', 150_000, ['closed Mon 07:00 – Tue 07:00']],
  ['lateExit', 'setEnd', 150_000, [DAY_SHIFT]],
  ['lateExit', 'split', 300_000, [DAY_SHIFT, 'closed Mon 19:00 – Tue 07:00']],
  ['openTooLong', 'setEnd', 150_000, [DAY_SHIFT]],
  ['openTooLong', 'keepOpen', 0, ['open Mon 07:00']],
  ['missingExit', 'setEnd', 150_000, ['closed Mon 07:00 – Mon 14:00', 'open Mon 14:00']],
  ['missingExit', 'keepOpen', 0, ['open Mon 07:00', 'open Mon 14:00']],
  ['missingArrival', 'worked', 300_000, [DAY_SHIFT, 'closed Tue 07:00 – Tue 19:00']],
  ['missingArrival', 'didNotWork', 150_000, [DAY_SHIFT]],
  ['missedPlannedShift', 'worked', 150_000, [DAY_SHIFT]],
  ['missedPlannedShift', 'didNotWork', 0, []],
])('the %s review answered with %s', (kind, answer, expectedCents, expectedShifts) => {
  test('stores the answer and does not return', async () => {
    const scenario = await createReview(kind);
    scenario.answer(answer);
    scenario.adapters.clock.advance(6 * 3_600_000);
    expect(scenario.formatShifts()).toEqual(expectedShifts);
    expect(scenario.getExpectedCents()).toBe(expectedCents);
    expect(scenario.getReviewKinds()).toEqual([]);
  });

  test('is undone with its notes, procedures and payment', async () => {
    const scenario = await createReview(kind);
    addUserData(scenario, scenario.getReviews()[0].shift, 'Bed 4');
    const tablesBefore = scenario.dumpTables();
    scenario.commit(scenario.answer(answer));
    expect(scenario.dumpTables()).toEqual(tablesBefore);
  });
});

test('an answer that the case does not offer is refused', async () => {
  const scenario = await createReview('shortDuration');

  expect(() => scenario.answer('split')).toThrow('does not apply to review kind shortDuration');
});

test('a merge keeps the notes, procedures and payments of both shifts', async () => {
  const scenario = await createReview('followsPreviousShift');
  const [first, second] = scenario.getShifts();
  addUserData(scenario, first, 'Morning');
  addUserData(scenario, second, 'Afternoon');

  scenario.answer('merge');

  expect(scenario.getShifts()).toMatchObject([{ id: first.id, notes: 'Morning\nAfternoon' }]);
  expect(scenario.readTable('procedures')).toMatchObject([
    { shiftId: first.id },
    { shiftId: first.id },
  ]);
  expect(scenario.readTable('payments')).toMatchObject([{ shiftId: first.id }, { shiftId: null }]);
});

test('a merge is not offered when it would cut the notes', async () => {
  const scenario = await createReview('followsPreviousShift');
  scenario.getShifts().forEach((shift) => addUserData(scenario, shift, 'a'.repeat(1000)));

  expect(scenario.getReviews()[0].answers).toEqual(['confirm', 'discard']);
});

test('discarding a matched visit returns the shift to planned', async () => {
  const scenario = await createScenario();
  scenario.plan('Mon 07:00', 'Mon 19:00', { notes: 'Bed 4' });
  await scenario.visit('Mon 05:30', 'Mon 06:00');

  scenario.answer('discard');

  expect(scenario.formatShifts()).toEqual(['planned Mon 07:00 – Mon 19:00']);
  expect(scenario.getShifts()[0].notes).toBe('Bed 4');
});

test('a confirmed shift is not questioned again after a re-entry', async () => {
  const scenario = await createReview('shortDuration');
  scenario.answer('confirm');

  await scenario.visit('Mon 10:30', 'Mon 10:50');

  expect(scenario.formatShifts()).toEqual(['closed Mon 10:00 – Mon 10:50']);
  expect(scenario.getReviewKinds()).toEqual([]);
});

test('an arrival soon after a discarded errand opens a shift', async () => {
  const scenario = await createReview('shortDuration');
  scenario.answer('discard');

  await scenario.enter('Mon 10:30');

  expect(scenario.formatShifts()).toEqual(['open Mon 10:30']);
});

test('a shift kept open after a distant arrival is questioned again only at 40 h', async () => {
  const scenario = await createReview('missingExit');
  scenario.answer('keepOpen');

  scenario.setTime('Tue 23:00');

  expect(scenario.getReviewKinds()).toEqual(['openTooLong']);
});

test('"all worked" skips a planned shift during which another was worked', async () => {
  const scenario = await createScenario();
  scenario.plan('Mon 07:00', 'Mon 19:00');
  scenario.plan('Tue 07:00', 'Tue 19:00');
  scenario.plan('Wed 07:00', 'Wed 19:00');
  scenario.addShift('Wed 07:10', 'Wed 19:00');
  scenario.setTime('Thu 07:00');

  scenario.commit(markMissedShiftsWorked);

  expect(scenario.getExpectedCents()).toBe(450_000);
  expect(scenario.getReviews()).toMatchObject([{ shift: { startDate: '2026-10-21' } }]);
});
