import fc from 'fast-check';

import { updateProfile } from '~/database/queries/profile';
import { calculateWithholding } from '~/domain/withholding';
import { getBalance, listBalances } from '~/services/ledger';
import { readMonthPayslips } from '~/services/tax/monthPayslips';
import { readEstimatedNetCents, readPayslip } from '~/services/tax/payslips';
import { BUNDLED_TAX_TABLES } from '~/services/tax/taxTables';
import { createTestContext } from '~/test/createTestStore';
import { insertWorkplace } from '~/test/factories';
import { insertDayShifts, insertPayItem, insertSalariedWorkplace } from '~/test/moneyFactories';

const FLAT_RATE = { kind: 'flatRate', ratePct: 14, ceilingCents: null };
const PUBLIC_POST = { employment: 'public', contributionScheme: FLAT_RATE };

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const readMonthPayslip = (workplace, month = '2026-10') =>
  readPayslip(context, getBalance(context, workplace.id, month));

test('a salary with hazard pay and one dependent nets the gross less both withholdings', () => {
  const workplace = insertSalariedWorkplace(context);
  insertPayItem(context, workplace, 'hazardPay', { amountCents: 32_420 });
  updateProfile(context.database, { dependents: 1 });
  expect(readMonthPayslip(workplace)).toMatchObject({
    grossCents: 1_232_420,
    socialSecurityCents: 98_809,
    incomeTaxCents: 215_656,
    netCents: 917_955,
  });
});

test('the bracket lines add up to the contribution', () => {
  const { lines } = readMonthPayslip(insertSalariedWorkplace(context)).contribution;
  expect(lines.map((line) => line.amountCents)).toEqual([12_158, 11_536, 17_417, 57_698]);
});

test('a meal allowance is paid in full and taxed nowhere', () => {
  const workplace = insertSalariedWorkplace(context, { rateCents: 500_000 });
  insertPayItem(context, workplace, 'mealAllowance', { amountCents: 80_000 });
  expect(readMonthPayslip(workplace)).toMatchObject({
    socialSecurityCents: 50_151,
    incomeTaxCents: 0,
    netCents: 529_849,
  });
});

test('alimony lowers the income tax base and the net, but not the gross', () => {
  const workplace = insertSalariedWorkplace(context, { rateCents: 900_000 });
  insertPayItem(context, workplace, 'alimony', { amountCents: 120_000 });
  expect(readMonthPayslip(workplace)).toMatchObject({
    grossCents: 900_000,
    incomeTaxCents: 96_455,
    netCents: 584_736,
  });
});

test('a deduction from both bases is taxed as pay that was never earned', () => {
  const workplace = insertSalariedWorkplace(context, { rateCents: 600_000 });
  insertPayItem(context, workplace, 'hazardPay', { kind: 'deduction', amountCents: 100_000 });
  expect(readMonthPayslip(workplace)).toMatchObject({
    socialSecurityCents: 50_151,
    incomeTaxCents: 0,
    netCents: 449_849,
  });
});

test('the 13th salary has its own contribution and its own income tax', () => {
  const workplace = insertSalariedWorkplace(context);
  insertPayItem(context, workplace, 'thirteenthSalary', { amountCents: 1_200_000 });
  expect(readMonthPayslip(workplace)).toMatchObject({
    socialSecurityCents: 197_618,
    incomeTaxes: [{ amountCents: 211_955 }, { amountCents: 211_955 }],
  });
});

test('the minimum withholding does not apply to the 13th salary', () => {
  const workplace = insertSalariedWorkplace(context, { rateCents: 502_000 });
  insertPayItem(context, workplace, 'thirteenthSalary', { amountCents: 502_000 });
  const { incomeTaxes } = readMonthPayslip(workplace);
  expect(incomeTaxes.map((tax) => tax.amountCents)).toEqual([0, 716]);
});

test("holiday pay joins the month's contribution base but has its own income tax", () => {
  const workplace = insertSalariedWorkplace(context);
  insertPayItem(context, workplace, 'holidayPay', { amountCents: 400_000 });
  expect(readMonthPayslip(workplace)).toMatchObject({
    socialSecurityCents: 98_809,
    incomeTaxes: [
      { taxation: 'monthly', socialSecurityCents: 74_107, amountCents: 218_748 },
      { taxation: 'holidayPay', socialSecurityCents: 24_702, amountCents: 0 },
    ],
  });
});

test("overtime and hazard pay stay out of a public scheme's base but pay income tax", () => {
  const workplace = insertSalariedWorkplace(context, PUBLIC_POST);
  insertPayItem(context, workplace, 'hazardPay', { amountCents: 30_000 });
  insertDayShifts(context, workplace, ['2026-10-05'], { kind: 'extra' });
  expect(readMonthPayslip(workplace)).toMatchObject({
    socialSecurityCents: 168_000,
    incomeTaxes: [{ taxableIncomeCents: 1_350_000 }],
  });
});

test("a resident's grant pays no income tax", () => {
  const contributionScheme = { kind: 'resident', ratePct: 11 };
  const workplace = insertSalariedWorkplace(context, { rateCents: 410_609, contributionScheme });
  expect(readMonthPayslip(workplace)).toMatchObject({ incomeTaxCents: 0, netCents: 365_442 });
});

test("December's pay uses December's contribution table and January's income tax table", () => {
  const terms = { validFromMonth: '2025-12', rateCents: 650_000 };
  expect(readMonthPayslip(insertSalariedWorkplace(context, terms), '2025-12')).toMatchObject({
    socialSecurityCents: 71_960,
    incomeTaxCents: 56_770,
    socialTableDate: '2025-05-01',
    incomeTableDate: '2026-01-01',
  });
});

test('the estimated net adds self-employed gross to the net of the payslips', () => {
  insertSalariedWorkplace(context);
  insertDayShifts(context, insertWorkplace(context), ['2026-10-05']);
  expect(readEstimatedNetCents(context, listBalances(context, '2026-10'))).toBe(1_039_236);
});

test('there is no estimated net without a payslip', () => {
  insertDayShifts(context, insertWorkplace(context), ['2026-10-05']);
  expect(readEstimatedNetCents(context, listBalances(context, '2026-10'))).toBeNull();
});

test.each([
  ['2026-12', false],
  ['2027-01', true],
])('the projected payslip of %s has isTableOutdated %s', (month, isTableOutdated) => {
  insertSalariedWorkplace(context);
  expect(readMonthPayslips(context, month)).toMatchObject({
    isProjection: true,
    payslips: [{ netCents: 889_236, isTableOutdated }],
  });
});

test.each([
  ['two jobs above the ceiling', 1_200_000, { rateCents: 900_000 }, 98_809],
  ['two jobs that pass it only together', 500_000, { rateCents: 500_000 }, 1_493],
  ['two jobs below it', 300_000, { rateCents: 300_000 }, 0],
  ['a job and a public post', 1_200_000, PUBLIC_POST, 0],
  [
    'a job and a residency',
    600_000,
    { rateCents: 410_609, contributionScheme: { kind: 'resident', ratePct: 11 } },
    17_936,
  ],
])('the INSS excess of %s', (_name, firstSalaryCents, secondTerms, expectedCents) => {
  insertSalariedWorkplace(context, { rateCents: firstSalaryCents });
  insertSalariedWorkplace(context, secondTerms);
  expect(readMonthPayslips(context, '2026-10').ceilingExcessCents).toBe(expectedCents);
});

test('the payslip of an ordinary salary agrees with calculateWithholding', () => {
  const scheme = fc.constantFrom(
    { kind: 'general' },
    { kind: 'federal', hasCeiling: false },
    { kind: 'resident', ratePct: 20 },
    FLAT_RATE
  );
  const months = fc.constantFrom(
    ['2024-02', '2024-03'],
    ['2025-04', '2025-05'],
    ['2025-12', '2026-01']
  );
  const pay = fc.integer({ min: 1, max: 3_000_000 });
  const property = fc.property(
    scheme,
    months,
    pay,
    (scheme, [workMonth, paymentMonth], payCents) => {
      const terms = { validFromMonth: workMonth, rateCents: payCents, contributionScheme: scheme };
      const bases = { contributionBaseCents: payCents, taxableIncomeCents: payCents };
      const input = {
        ...bases,
        workMonth,
        paymentMonth,
        scheme,
        dependentCount: 0,
        alimonyCents: 0,
      };
      expect(readMonthPayslip(insertSalariedWorkplace(context, terms), workMonth)).toMatchObject(
        calculateWithholding(input, BUNDLED_TAX_TABLES)
      );
    }
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
});
