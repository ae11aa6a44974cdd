import fc from 'fast-check';

import { addMonthsToMonth, listMonths } from '~/domain/dates';
import { sumBalances } from '~/domain/ledger/monthBalance';
import { readReceivablesSummary } from '~/services/homeSummary';
import { listBalances } from '~/services/ledger';
import { readYearSummary } from '~/services/money/yearSummary';
import { createTestContext } from '~/test/createTestStore';
import { insertPayment, insertWorkplace } from '~/test/factories';
import { insertDayShifts, insertPayItem, insertSalariedWorkplace } from '~/test/moneyFactories';

test('a payment counts in the year in which it was received', async () => {
  const context = await createTestContext();
  const workplace = insertSalariedWorkplace(context, { validFromMonth: '2025-12' });
  const amounts = { amountCents: 889_236, withheldCents: 310_764, writtenOffCents: 5_000 };
  insertPayment(context, workplace, { month: '2025-12', receivedOn: '2026-01-05', ...amounts });
  expect(readYearSummary(context, 2025).payers).toEqual([]);
  expect(readYearSummary(context, 2026).payers).toMatchObject([
    { grossCents: 1_200_000, withheldCents: 310_764, netCents: 889_236 },
  ]);
});

test('pay per hour ignores salaried months without recorded shifts', async () => {
  const context = await createTestContext();
  const workplace = insertSalariedWorkplace(context, {
    validFromMonth: '2026-01',
    contractHoursMonth: 48,
  });
  insertDayShifts(context, workplace, ['2026-10-01', '2026-10-02', '2026-10-03', '2026-10-04']);
  expect(readYearSummary(context, 2026).workplaces).toMatchObject([
    { totals: { counted: { countedMinutes: 2_880 } }, hourlyPayCents: 25_000 },
  ]);
});

test('pay per hour uses the contracted hours when fewer are recorded', async () => {
  const context = await createTestContext();
  const workplace = insertSalariedWorkplace(context, { contractHoursMonth: 120 });
  insertDayShifts(context, workplace, ['2026-10-01']);
  expect(readYearSummary(context, 2026).workplaces).toMatchObject([{ hourlyPayCents: 10_000 }]);
});

const month = fc.nat(35).map((index) => addMonthsToMonth('2024-06', index));
const amount = fc.nat(1_500_000);
const history = fc.array(
  fc.record({
    archived: fc.boolean(),
    terms: fc.record({
      validFromMonth: month,
      payType: fc.constantFrom('perShift', 'hourly', 'monthly'),
      rateCents: amount,
      contractHoursMonth: fc.constant(120),
      paymentDelayMonths: fc.nat(6),
      employment: fc.constantFrom('selfEmployed', 'employee'),
    }),
    shifts: fc.array(
      fc.record({
        month,
        day: fc.constantFrom('01', '15', '28'),
        status: fc.constantFrom('closed', 'closed', 'planned'),
        kind: fc.constantFrom('workload', 'extra'),
        needsConfirmation: fc.constantFrom(false, false, true),
      })
    ),
    payments: fc.array(
      fc.record({
        month,
        receivedOn: month.map((value) => `${value}-10`),
        amountCents: amount,
        withheldCents: fc.nat(100_000),
        writtenOffCents: fc.nat(100_000),
      })
    ),
    items: fc.array(fc.record({ validFromMonth: month, amountCents: amount }), { maxLength: 2 }),
  }),
  { minLength: 1, maxLength: 3 }
);

function insertHistory(context, workplaces) {
  for (const { shifts, payments, items, ...overrides } of workplaces) {
    const workplace = insertWorkplace(context, overrides);
    for (const { month, day, ...shift } of shifts) {
      insertDayShifts(context, workplace, [`${month}-${day}`], shift);
    }
    payments.forEach((payment) => insertPayment(context, workplace, payment));
    items.forEach((item) =>
      insertPayItem(context, workplace, 'bonus', { ...item, validToMonth: null })
    );
  }
}

const sumBy = (rows, selectValue) => rows.reduce((total, row) => total + selectValue(row), 0);

test('Home, Money and the year view agree on all-time totals', async () => {
  const property = fc.asyncProperty(history, async (workplaces) => {
    const context = await createTestContext();
    insertHistory(context, workplaces);
    const payments = workplaces.flatMap((workplace) => workplace.payments);
    const months = listMonths('2024-01', '2027-12').map((value) =>
      sumBalances(listBalances(context, value))
    );
    const years = [2024, 2025, 2026, 2027].map((year) => readYearSummary(context, year));
    const payers = years.flatMap((year) => year.payers);
    const workTotals = years.flatMap((year) => year.workplaces).map((row) => row.totals);

    const { receivableCents } = readReceivablesSummary(context);
    expect(sumBy(months, (row) => row.pendingCents)).toBe(receivableCents);
    expect(sumBy(workTotals, (row) => row.pendingCents)).toBe(receivableCents);

    const receivedCents = sumBy(payments, (row) => row.amountCents);
    expect(sumBy(months, (row) => row.receivedCents)).toBe(receivedCents);
    expect(sumBy(payers, (row) => row.netCents)).toBe(receivedCents);

    for (const [yearRows, selectValue] of [
      [payers, (row) => row.withheldCents],
      [workTotals, (row) => row.expectedCents],
      [workTotals, (row) => row.counted.countedMinutes],
    ]) {
      expect(sumBy(yearRows, selectValue)).toBe(sumBy(months, selectValue));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
