import { updateProfile } from '~/database/queries/profile';
import { readAnnualReturn } from '~/services/tax/annualReturn';
import { createTestContext } from '~/test/createTestStore';
import { insertPayItem, insertSalariedWorkplace } from '~/test/moneyFactories';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const insertJob = (rateCents, terms) =>
  insertSalariedWorkplace(context, { validFromMonth: '2025-01', rateCents, ...terms });

test('two jobs of R$ 5,000 withhold nothing and owe R$ 17,244.34', () => {
  insertJob(500_000);
  insertJob(500_000);
  expect(readAnnualReturn(context, 2026)).toMatchObject({
    incomeTax: { taxableIncomeCents: 12_000_000 },
    withheldCents: 0,
    balanceDueCents: 1_724_434,
  });
});

test('one job of R$ 5,000 owes nothing', () => {
  insertJob(500_000);
  expect(readAnnualReturn(context, 2026).balanceDueCents).toBe(0);
});

test('a payslip counts in the year of its due date', () => {
  insertJob(500_000, { validFromMonth: '2026-01' });
  expect(readAnnualReturn(context, 2026).incomeTax.taxableIncomeCents).toBe(5_500_000);
});

test("the 13th salary and a resident's grant are left out", () => {
  insertPayItem(context, insertJob(500_000), 'thirteenthSalary', { amountCents: 500_000 });
  insertJob(410_609, { contributionScheme: { kind: 'resident', ratePct: 11 } });
  expect(readAnnualReturn(context, 2026).incomeTax.taxableIncomeCents).toBe(6_000_000);
});

test('two jobs deduct one INSS ceiling and the dependents', () => {
  insertJob(1_200_000, { paymentDelayMonths: 0 });
  insertJob(1_200_000, { paymentDelayMonths: 0 });
  updateProfile(context.database, { dependents: 3 });
  expect(readAnnualReturn(context, 2026).incomeTax).toMatchObject({
    socialSecurityCents: 1_185_708,
    dependentDeductionCents: 682_524,
    baseCents: 26_931_768,
    amountCents: 6_315_770,
  });
});

test('tax withheld in a short job comes back as a refund', () => {
  insertJob(1_200_000, { validFromMonth: '2026-03', validToMonth: '2026-04' });
  expect(readAnnualReturn(context, 2026).balanceDueCents).toBe(-423_910);
});

test('a year without an annual table has no estimate', () => {
  insertJob(500_000);
  expect(readAnnualReturn(context, 2025)).toBe('noTable');
});

test('a year without taxable payslips has no estimate', () => {
  expect(readAnnualReturn(context, 2026)).toBe('noIncome');
});
