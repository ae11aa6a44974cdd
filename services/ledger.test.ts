import { sumBalances } from '~/domain/ledger/monthBalance';
import { getBalance, getReceivables, listBalances } from '~/services/ledger';
import { createTestContext } from '~/test/createTestStore';
import { insertPayment, insertShift, insertWorkplace } from '~/test/factories';
import { insertPayItem } from '~/test/moneyFactories';

const SALARY = { payType: 'monthly', rateCents: 1_000_000, employment: 'employee' };

let context;
beforeEach(async () => {
  context = await createTestContext({ now: '2026-10-21T17:42:00Z' });
});

test.each([
  ['planned', { status: 'planned' }],
  ['unconfirmed', { needsConfirmation: true }],
  ['transferred', { transferredTo: 'Colega' }],
])('a %s shift adds nothing to the expected amount', (_name, overrides) => {
  const workplace = insertWorkplace(context);
  insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00');
  insertShift(context, workplace, '2026-10-06 07:00', '2026-10-06 19:00', overrides);

  expect(getBalance(context, workplace.id, '2026-10').expectedCents).toBe(150_000);
});

test('pending subtracts what was received, withheld and written off', () => {
  const workplace = insertWorkplace(context);
  insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00');
  insertPayment(context, workplace, {
    amountCents: 100_000,
    withheldCents: 20_000,
    writtenOffCents: 5000,
  });

  expect(getBalance(context, workplace.id, '2026-10')).toMatchObject({
    receivedCents: 100_000,
    pendingCents: 25_000,
  });
});

test('a salary is expected from its first month through the current month', () => {
  insertWorkplace(context, { terms: { ...SALARY, validFromMonth: '2026-09' } });

  const balances = listBalances(context, '2026-08', '2026-11');

  expect(balances.map((balance) => balance.expectedCents)).toEqual([0, 1_000_000, 1_000_000, 0]);
});

test("a salary is not expected after the job's last month", () => {
  insertWorkplace(context, {
    terms: { ...SALARY, validFromMonth: '2026-06', validToMonth: '2026-07' },
  });

  expect(getReceivables(context).receivableCents).toBe(2_000_000);
});

test("a future month's salary is a forecast", () => {
  const workplace = insertWorkplace(context, { terms: SALARY });

  expect(getBalance(context, workplace.id, '2026-11').forecastCents).toBe(1_000_000);
});

test('an overpayment hides no other debt', () => {
  const workplace = insertWorkplace(context);
  insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00');
  insertPayment(context, insertWorkplace(context), { amountCents: 500_000 });

  expect(sumBalances(listBalances(context, '2026-10'))).toMatchObject({
    pendingCents: 150_000,
    overpaidCents: 500_000,
  });
});

test('receivables separate the overdue amount from the next due date', () => {
  const workplace = insertWorkplace(context);
  insertShift(context, workplace, '2026-09-05 07:00', '2026-09-05 19:00');
  insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00');

  expect(getReceivables(context)).toMatchObject({
    receivableCents: 300_000,
    overdueCents: 150_000,
    nextDueDate: '2026-11-05',
  });
});

test('an amount is not overdue on its due date', () => {
  const workplace = insertWorkplace(context, { terms: { payDay: 21 } });
  insertShift(context, workplace, '2026-09-05 07:00', '2026-09-05 19:00');

  expect(getBalance(context, workplace.id, '2026-09').status).toBe('pending');
});

test('a recurring pay item stops when the job becomes self-employed', () => {
  const workplace = insertWorkplace(context, {
    terms: [{ ...SALARY, validFromMonth: '2026-09' }, { validFromMonth: '2026-10' }],
  });
  const period = { validFromMonth: '2026-09', validToMonth: null };
  insertPayItem(context, workplace, 'hazardPay', { ...period, amountCents: 32_420 });

  const balances = listBalances(context, '2026-09', '2026-10');

  expect(balances.map((balance) => balance.expectedCents)).toEqual([1_032_420, 0]);
});
