import { saveShifts } from '~/database/queries/shifts';
import { createScenario, HOURLY_TERMS, parseTime } from '~/test/detectionScenario';
import { insertPayment } from '~/test/factories';

const SALARY_TERMS = { payType: 'monthly', rateCents: 1_200_000, contractHoursMonth: 120 };

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

describe('matching', () => {
  test.each([
    ['Mon 04:59', false],
    ['Mon 05:00', true],
    ['Mon 18:59', true],
    ['Mon 19:00', false],
  ])('an enter on %s matches a plan for 07:00 to 19:00: %s', async (time, isMatch) => {
    const { id } = scenario.plan('Mon 07:00', 'Mon 19:00');
    await scenario.enter(time);
    expect(scenario.getShifts().find((shift) => shift.id === id).status === 'open').toBe(isMatch);
  });

  test('the nearest start wins', async () => {
    scenario.plan('Mon 07:00', 'Mon 19:00');
    scenario.plan('Mon 19:00', 'Tue 07:00');
    await scenario.enter('Mon 18:40');
    expect(scenario.formatShifts()).toEqual(['planned Mon 07:00 – Mon 19:00', 'open Mon 18:40']);
  });

  test('a transferred shift is not matched', async () => {
    scenario.plan('Mon 07:00', 'Mon 19:00', { transferredTo: 'Ana' });
    await scenario.enter('Mon 07:05');
    expect(scenario.formatShifts()).toEqual(['planned Mon 07:00 – Mon 19:00', 'open Mon 07:05']);
  });

  test('the planned times are kept beside the actual times', async () => {
    scenario.plan('Mon 07:00', 'Mon 19:00');
    await scenario.visit('Mon 06:52', 'Mon 19:14');
    expect(scenario.getShifts()).toMatchObject([
      {
        start: parseTime('Mon 06:52'),
        plannedStart: parseTime('Mon 07:00'),
        plannedEnd: parseTime('Mon 19:00'),
      },
    ]);
  });

  test('a short visit returns the shift to planned with its notes and procedures', async () => {
    scenario.addProcedure(scenario.plan('Mon 07:00', 'Mon 19:00', { notes: 'Bed 4' }));
    const [shiftsBefore, proceduresBefore] = scenario.dumpTables();
    await scenario.visit('Mon 06:00', 'Mon 06:05');
    expect(scenario.dumpTables().slice(0, 2)).toEqual([shiftsBefore, proceduresBefore]);
  });

  test('procedures and a payment follow a shift that starts in the previous month', async () => {
    const shift = scenario.plan('2026-11-01 00:00', '2026-11-01 07:00');
    scenario.addProcedure(shift);
    const payment = { shiftId: shift.id, month: '2026-11', amountCents: 150_000 };
    insertPayment(scenario.getContext(), scenario.workplace, payment);
    await scenario.enter('2026-10-31 23:50');
    expect(scenario.readTable('procedures')).toMatchObject([{ date: '2026-10-31' }]);
    expect(scenario.readTable('payments')).toMatchObject([{ month: '2026-10' }]);
  });
});

describe('a break', () => {
  test('under hourly pay is not paid', async () => {
    scenario = await createScenario({ terms: HOURLY_TERMS });
    scenario.plan('Mon 07:00', 'Mon 19:00');
    await scenario.visit('Mon 07:00', 'Mon 12:00');
    await scenario.visit('Mon 13:00', 'Mon 19:00');
    expect(scenario.getExpectedCents()).toBe(110_000);
  });

  test('under hourly pay does not add hours to an amount override', async () => {
    scenario = await createScenario({ terms: HOURLY_TERMS });
    scenario.plan('Mon 07:00', 'Mon 19:00', { amountOverrideCents: 200_000 });
    await scenario.visit('Mon 07:00', 'Mon 12:00');
    await scenario.visit('Mon 13:00', 'Mon 19:00');
    expect(scenario.getExpectedCents()).toBe(200_000);
  });

  test('under a salary keeps the rest of an extra shift extra', async () => {
    scenario = await createScenario({ terms: SALARY_TERMS });
    scenario.plan('Mon 07:00', 'Mon 19:00', { kind: 'extra' });
    await scenario.visit('Mon 07:00', 'Mon 10:00');
    await scenario.visit('Mon 10:30', 'Mon 12:00');
    await scenario.visit('Mon 13:00', 'Mon 19:00');
    expect(scenario.getTotals().counted.amountCents).toBe(105_000);
  });

  test('in an extra shift does not make the next planned shift extra', async () => {
    scenario = await createScenario({ terms: SALARY_TERMS });
    scenario.plan('Mon 07:00', 'Mon 19:00', { kind: 'extra' });
    scenario.plan('Mon 19:00', 'Tue 07:00');
    await scenario.visit('Mon 07:00', 'Mon 16:00');
    await scenario.visit('Mon 16:30', 'Tue 07:00');
    expect(scenario.getShifts().map((shift) => shift.kind)).toEqual(['extra', 'workload']);
  });

  test('does not turn an unconfirmed errand into a shift when the next one begins', async () => {
    scenario.plan('Mon 07:00', 'Mon 19:00');
    scenario.plan('Mon 19:00', 'Tue 07:00');
    await scenario.visit('Mon 08:00', 'Mon 08:15');
    await scenario.visit('Mon 18:50', 'Tue 07:00');
    expect(scenario.getReviewKinds()).toEqual(['shortDuration']);
    expect(scenario.getExpectedCents()).toBe(150_000);
  });
});

describe('a presence interval over several planned shifts', () => {
  beforeEach(() => {
    scenario.plan('Mon 07:00', 'Mon 19:00');
    scenario.plan('Mon 19:00', 'Tue 07:00');
  });

  test('is divided at the planned boundary', async () => {
    await scenario.visit('Mon 06:55', 'Tue 07:10');
    expect(scenario.formatShifts()).toEqual([
      'closed Mon 06:55 – Mon 19:00',
      'closed Mon 19:00 – Tue 07:10',
    ]);
    expect(scenario.getExpectedCents()).toBe(300_000);
  });

  test.each([
    ['Tue 00:59', 'planned'],
    ['Tue 01:00', 'closed'],
  ])('ending on %s leaves the second shift %s', async (end, expectedStatus) => {
    await scenario.visit('Mon 07:00', end);
    expect(scenario.getShifts()[1].status).toBe(expectedStatus);
  });

  test('is divided by Close now too, with the typed end on the last part', async () => {
    await scenario.enter('Mon 07:00');
    scenario.closeNow('Tue 06:50');
    expect(scenario.getShifts()).toMatchObject([
      { status: 'closed', endTyped: false },
      { status: 'closed', endTyped: true, end: parseTime('Tue 06:50') },
    ]);
  });

  test('raises no missed-shift review while it is still open', async () => {
    await scenario.enter('Mon 07:00');
    scenario.setTime('Tue 07:05');
    expect(scenario.getReviewKinds()).toEqual([]);
  });
});

test('a planned shift entered twice is taken once', async () => {
  scenario.plan('Mon 07:00', 'Mon 19:00');
  scenario.plan('Mon 07:00', 'Mon 19:00');

  await scenario.visit('Mon 07:00', 'Mon 19:20');

  expect(scenario.getExpectedCents()).toBe(150_000);
});

describe('an unplanned arrival that goes on to cover a planned shift', () => {
  async function visitWithNotes(plannedNotes, openNotes) {
    const planned = scenario.plan('Mon 07:00', 'Mon 19:00', { notes: plannedNotes });
    await scenario.enter('Mon 04:30');
    const [openShift] = scenario.getShifts();
    saveShifts(scenario.database, [{ ...openShift, notes: openNotes }]);
    scenario.addProcedure(openShift);
    await scenario.exit('Mon 19:00');
    return planned;
  }

  test('becomes that shift, with the notes and procedures of both', async () => {
    const { id } = await visitWithNotes('ICU', 'Came early');
    expect(scenario.getShifts()).toMatchObject([
      { id, status: 'closed', notes: 'ICU\nCame early' },
    ]);
    expect(scenario.readTable('procedures')).toMatchObject([{ shiftId: id }]);
  });

  test('stays separate when the joined notes would exceed the limit', async () => {
    await visitWithNotes('a'.repeat(1500), 'b'.repeat(1500));
    expect(scenario.getShifts().map(({ notes }) => notes.length)).toEqual([1500, 1500]);
  });
});
