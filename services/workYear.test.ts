import { listShifts } from '~/database/queries/shifts';
import { allocateDeposit, applyRemainder } from '~/domain/payments/allocation';
import { markMissedShiftsWorked } from '~/services/detection/answerReview';
import { readStatement } from '~/services/documents/statement';
import { readMonthSummary, readReceivablesSummary } from '~/services/homeSummary';
import { getReceivables } from '~/services/ledger';
import { recordDeposit } from '~/services/money/payments';
import { listPaymentTargets } from '~/services/money/paymentTargets';
import { readYearSummary } from '~/services/money/yearSummary';
import { readCalendarMonth } from '~/services/shifts/readCalendarMonth';
import { saveShift } from '~/services/shifts/saveShift';
import { transferShift } from '~/services/shifts/transferShift';
import { syncDevice } from '~/services/syncDevice';
import { archiveWorkplace, reactivateWorkplace } from '~/services/workplaces/archiveWorkplace';
import { addPayTerms } from '~/services/workplaces/changeTerms';
import { setTestPlan } from '~/test/accountFactories';
import { createScenario, DISTANT_PIN } from '~/test/detectionScenario';
import { insertPayItem, insertSalariedWorkplace } from '~/test/moneyFactories';
import { buildNewShiftRequest } from '~/test/shiftInputs';

const FROM_JANUARY = { validFromMonth: '2026-01' };
const CONTRACT_TERMS = {
  ...FROM_JANUARY,
  rateCents: 120_000,
  nightRateCents: 140_000,
  weekendRateCents: 160_000,
  fixedWindowH: 12,
  paymentDelayMonths: 2,
};
const PUBLIC_POST_TERMS = {
  ...FROM_JANUARY,
  rateCents: 500_000,
  employment: 'public',
  contributionScheme: { kind: 'flatRate', ratePct: 14, ceilingCents: null },
};

let scenario;
let context;
let contract;
let hospital;
let publicPost;

function changeTerms(workplace, changes) {
  scenario.commit((context) =>
    addPayTerms(context, workplace.id, { ...workplace.terms[0], ...changes })
  );
}

/** Pays the workplace's debts through `lastMonth` in one deposit, by default in full. */
function receiveDeposit(workplace, lastMonth, { amountCents, remainder = 'withheld' } = {}) {
  scenario.commit((context) => {
    const targets = listPaymentTargets(context, workplace.id, lastMonth).filter(
      ({ month }) => month <= lastMonth
    );
    const fullCents = targets.reduce((total, target) => total + target.fullPaymentCents, 0);
    const allocations = applyRemainder(
      allocateDeposit(amountCents ?? fullCents, targets),
      remainder,
      null
    );
    recordDeposit(context, { workplaceId: workplace.id, receivedOn: context.today, allocations });
  });
}

/** The contract earns R$ 4,200 in January and R$ 4,800 in May. The hospital's extra earns R$ 1,150. */
async function simulateFirstHalf() {
  const recurrence = {
    rule: { kind: 'weekly', weekdays: [1], intervalWeeks: 1 },
    untilDate: '2026-01-31',
  };
  const rota = buildNewShiftRequest(contract, '2026-01-05 19:00', '2026-01-06 07:00', {
    recurrence,
  });
  scenario.commit((context) => saveShift(context, rota));
  const [lastNight] = listShifts(scenario.database, '2026-01-26', '2026-01-26');
  scenario.commit((context) => transferShift(context, lastNight.id, 'Ana'));

  await scenario.visit('2026-01-05 18:50', '2026-01-05 18:54');
  await scenario.visit('2026-01-05 18:56', '2026-01-06 07:10');
  await scenario.visit('2026-01-12 19:00', '2026-01-14 09:00');
  scenario.answer('setEnd');
  await scenario.visit('2026-01-15 10:00', '2026-01-15 10:15');
  scenario.answer('discard');
  await scenario.exit('2026-01-20 07:05');
  scenario.commit(markMissedShiftsWorked);

  scenario.plan('2026-03-10 07:00', '2026-03-10 19:00', { kind: 'extra' }, hospital);
  await scenario.visit('2026-03-10 07:00', '2026-03-10 12:00', hospital);
  await scenario.visit('2026-03-10 12:30', '2026-03-10 19:00', hospital);
  receiveDeposit(contract, '2026-01', { amountCents: 400_000, remainder: 'owed' });

  await scenario.visit('2026-05-09 07:00', '2026-05-10 19:00');
  scenario.answer('split');
  scenario.commit((context) => archiveWorkplace(context, publicPost.id, '2026-04'));
}

/** The contract earns R$ 1,600 in October and, by the hour, R$ 1,320 in December. */
async function simulateSecondHalf() {
  scenario.setTime('2026-08-20 12:00');
  changeTerms(hospital, { validFromMonth: '2026-07', rateCents: 1_320_000 });
  receiveDeposit(contract, '2026-05', { amountCents: 491_360, remainder: 'writtenOff' });

  scenario.adapters.clock.setState({ timeZone: 'Europe/Lisbon' });
  await scenario.visit('2026-10-31 22:00', '2026-11-01 10:00');
  scenario.adapters.clock.setState({ timeZone: 'America/Sao_Paulo' });
  scenario.commit((context) => reactivateWorkplace(context, publicPost.id, '2026-11'));
  const hourlyTerms = {
    payType: 'hourly',
    rateCents: 11_000,
    nightRateCents: null,
    weekendRateCents: null,
  };
  changeTerms(contract, { ...hourlyTerms, validFromMonth: '2026-11', fixedWindowH: null });

  scenario.setTime('2026-12-05 12:00');
  const december = { validFromMonth: '2026-12', validToMonth: '2026-12' };
  insertPayItem(scenario.getContext(), hospital, 'thirteenthSalary', {
    ...december,
    amountCents: 1_320_000,
  });
  receiveDeposit(hospital, '2026-11');
  receiveDeposit(publicPost, '2026-04');
  await scenario.visit('2026-12-30 19:00', '2026-12-31 07:00');
}

beforeAll(async () => {
  scenario = await createScenario({ terms: CONTRACT_TERMS });
  scenario.setTime('2026-01-02 12:00');
  scenario.commit((context) => setTestPlan(context, 'max'));
  contract = scenario.workplace;
  hospital = insertSalariedWorkplace(scenario.getContext(), FROM_JANUARY, DISTANT_PIN);
  publicPost = insertSalariedWorkplace(scenario.getContext(), PUBLIC_POST_TERMS, {
    name: 'Prefeitura',
  });

  await simulateFirstHalf();
  await simulateSecondHalf();
  await syncDevice(scenario.store);
  context = scenario.getContext();
});

test('Home shows the gross, net and hours of December', () => {
  expect(readMonthSummary(context)).toMatchObject({
    totals: { expectedCents: 3_272_000, counted: { shiftCount: 1, countedMinutes: 720 } },
    netCents: 2_514_472,
  });
});

test('Home and the widget show the total owed', () => {
  expect(readReceivablesSummary(context)).toEqual({
    receivableCents: 3_932_000,
    overdueCents: 660_000,
    nextDueDate: '2027-01-05',
  });
  expect(scenario.adapters.widget.getState().snapshots[0].receivableCents).toBe(3_932_000);
});

test('each unpaid month has its amount and due date', () => {
  const rows = getReceivables(context).balances.map((row) => `${row.dueDate} ${row.pendingCents}`);

  expect(rows.sort()).toEqual([
    '2026-12-05 160000',
    '2026-12-05 500000',
    '2027-01-05 2640000',
    '2027-01-05 500000',
    '2027-02-05 132000',
  ]);
});

test('the calendar of January shows four nights and counts three', () => {
  expect(readCalendarMonth(context, '2026-01', contract.id)).toMatchObject({
    shiftCount: 4,
    balances: [{ expectedCents: 420_000, counted: { shiftCount: 3 }, status: 'settled' }],
  });
});

test('the year view sums what arrived and what was withheld', () => {
  expect(readYearSummary(context, 2026).income).toEqual({
    grossCents: 16_806_360,
    withheldCents: 3_895_029,
    netCents: 12_911_331,
  });
});

test('the annual statement lists the shifts of the contract', () => {
  const filter = { period: 'year', month: '2026-12', workplaceId: contract.id };

  const [{ shifts }] = readStatement(context, filter).sections;

  expect(shifts.map((shift) => shift.amountCents)).toEqual([
    140_000, 140_000, 140_000, 160_000, 160_000, 160_000, 160_000, 132_000,
  ]);
});
