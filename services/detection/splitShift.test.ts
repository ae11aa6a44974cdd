import { getSplitCount } from '~/domain/detection/split';
import { splitShift } from '~/services/detection/splitShift';
import { createScenario } from '~/test/detectionScenario';
import { buildWorkplace, insertPayment } from '~/test/factories';

const TERMS = {
  rateCents: 120_000,
  nightRateCents: 140_000,
  weekendRateCents: 160_000,
  fixedWindowH: 12,
};

async function createSplit(start, end, fields) {
  const scenario = await createScenario({ terms: TERMS });
  const { id } = scenario.addShift(start, end, fields);
  scenario.commit((context) => splitShift(context, id));
  return scenario;
}

test('two days, two nights and split stays of 24 h and 36 h give R$ 13,200 and 108 h', async () => {
  const scenario = await createScenario({ terms: TERMS });
  await scenario.visit('2026-10-05 07:00', '2026-10-05 19:00');
  await scenario.visit('2026-10-07 07:00', '2026-10-07 19:00');
  await scenario.visit('2026-10-13 19:00', '2026-10-14 07:00');
  await scenario.visit('2026-10-15 19:00', '2026-10-16 07:00');
  await scenario.visit('2026-10-17 07:00', '2026-10-18 07:00');
  await scenario.visit('2026-10-24 07:00', '2026-10-25 19:00');
  expect(scenario.getReviews().map((review) => review.split)).toEqual([
    { partCount: 2, totalCents: 320_000 },
    { partCount: 3, totalCents: 480_000 },
  ]);

  scenario.answer('split');
  scenario.answer('split');

  expect(scenario.getTotals()).toMatchObject({
    expectedCents: 1_320_000,
    counted: { shiftCount: 9, countedMinutes: 108 * 60 },
  });
});

test.each([
  [17.9, null, 1],
  [18, null, 2],
  [29.9, 12, 2],
  [30, 12, 3],
  [9, 6, 2],
  [1, 12, 1],
])('%d h with a window of %s gives a split count of %i', (hours, fixedWindowH, expectedCount) => {
  const workplace = buildWorkplace({ terms: { fixedWindowH } });

  expect(getSplitCount({ start: 0, end: hours * 3_600_000 }, workplace)).toBe(expectedCount);
});

test('each part is priced by its own start', async () => {
  const scenario = await createSplit('Fri 06:52', 'Sat 19:14');

  expect(scenario.getShifts().map((shift) => shift.amountCents)).toEqual([
    120_000, 140_000, 160_000,
  ]);
});

test('a planned shift splits into planned shifts', async () => {
  const scenario = await createSplit('Mon 07:00', 'Tue 07:00', { status: 'planned' });

  expect(scenario.formatShifts()).toEqual([
    'planned Mon 07:00 – Mon 19:00',
    'planned Mon 19:00 – Tue 07:00',
  ]);
});

test('an amount override is shared out to the centavo', async () => {
  const scenario = await createSplit('Mon 07:00', 'Tue 19:00', { amountOverrideCents: 100_000 });

  expect(scenario.getShifts().map((shift) => shift.amountCents)).toEqual([33_333, 33_334, 33_333]);
});

test('notes, procedures and the linked payment stay on the first part', async () => {
  const scenario = await createScenario();
  const shift = scenario.addShift('Mon 07:00', 'Tue 07:00', { notes: 'Bed 4' });
  scenario.addProcedure(shift);
  insertPayment(scenario.getContext(), scenario.workplace, { shiftId: shift.id, amountCents: 100 });

  scenario.commit((context) => splitShift(context, shift.id));

  expect(scenario.getShifts()).toMatchObject([{ id: shift.id, notes: 'Bed 4' }, { notes: '' }]);
  expect(scenario.readTable('procedures')).toMatchObject([{ shiftId: shift.id }]);
  expect(scenario.readTable('payments')).toMatchObject([{ shiftId: shift.id }]);
});

test('a shift under 1.5 windows is refused', async () => {
  await expect(createSplit('Mon 07:00', 'Mon 19:00')).rejects.toThrow('at least 1.5 windows');
});
