import { countReviewCases } from '~/services/detection/reviewCases';
import { createScenario } from '~/test/detectionScenario';
import { insertPayment } from '~/test/factories';

async function openShiftWithUserData(scenario) {
  scenario.plan('Mon 07:00', 'Mon 19:00');
  scenario.plan('Mon 19:00', 'Tue 07:00');
  await scenario.enter('Mon 04:30');
  const [shift] = scenario.getShifts();
  scenario.addProcedure(shift);
  insertPayment(scenario.getContext(), scenario.workplace, { shiftId: shift.id, amountCents: 100 });
}

async function visitTwice(scenario) {
  await scenario.visit('Mon 07:00', 'Mon 12:00');
  await scenario.visit('Mon 13:00', 'Mon 19:00');
  scenario.addProcedure(scenario.getShifts()[1]);
}

/** Returns whether `act` failed. A failure after the commit is the device sync's to report. */
async function runWithFailure(scenario, failingIndex, act) {
  let statementIndex = 0;
  const unsubscribe = scenario.adapters.databases.onStatement(() => {
    if (statementIndex++ === failingIndex) throw new Error('disk I/O error');
  });
  try {
    await act(scenario);
    return false;
  } catch {
    return true;
  } finally {
    unsubscribe();
  }
}

test.each([
  ['an enter', () => {}, (scenario) => scenario.enter('Mon 07:00')],
  ['a discarding exit', (s) => s.enter('Mon 07:00'), (s) => s.exit('Mon 07:05')],
  ['a dividing exit', openShiftWithUserData, (scenario) => scenario.exit('Tue 07:00')],
  ['Start now', () => {}, (scenario) => scenario.startNow('Mon 07:00')],
  ['Close now', openShiftWithUserData, (scenario) => scenario.closeNow('Tue 07:00')],
  ['a merge', visitTwice, (scenario) => scenario.answer('merge')],
  ['a split', (s) => s.visit('Mon 07:00', 'Tue 07:00'), (s) => s.answer('split')],
])('a failure at any statement of %s leaves the data unchanged', async (_, arrange, act) => {
  const scenario = await createScenario();
  await arrange(scenario);
  const tablesBefore = scenario.dumpTables();

  let failingIndex = 0;
  while (await runWithFailure(scenario, failingIndex, act)) {
    expect(scenario.dumpTables()).toEqual(tablesBefore);
    expect(++failingIndex).toBeLessThan(100);
  }

  expect(failingIndex).toBeGreaterThan(10);
  expect(scenario.dumpTables()).not.toEqual(tablesBefore);
});

test('storing an exit and counting reviews read the growing tables only through indexes', async () => {
  const scenario = await createScenario();
  await openShiftWithUserData(scenario);
  const statements = [];
  const unsubscribe = scenario.adapters.databases.onStatement((sql) => statements.push(sql));
  countReviewCases(scenario.getContext());
  await scenario.exit('Tue 07:00');
  unsubscribe();

  const planSteps = statements
    .slice(0, statements.indexOf('commit'))
    .flatMap((sql) => scenario.database.all(`explain query plan ${sql}`))
    .map((step) => step.detail.replace(/ USING .*INDEX \S+/, ''))
    .filter((step) => /^\w+ (shifts|procedures|payments)/.test(step));

  expect([...new Set(planSteps)].sort()).toEqual([
    'SEARCH payments (shift_id=?)',
    'SEARCH procedures (shift_id=?)',
    'SEARCH shifts (end_at>? AND end_at<?)',
    'SEARCH shifts (id=?)',
    'SEARCH shifts (review_reason=?)',
    'SEARCH shifts (status=? AND start_at<?)',
    'SEARCH shifts (status=?)',
  ]);
});

test('an event stores no coordinate', async () => {
  const scenario = await createScenario();

  await scenario.visit('Mon 07:00', 'Mon 19:00');

  const storedText = JSON.stringify([scenario.dumpTables(), scenario.adapters.notifier.getState()]);
  expect(storedText).not.toMatch(/23\.589|46\.634/);
});
