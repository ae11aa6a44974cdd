import fc from 'fast-check';

import { calculateWithholding } from '~/domain/withholding';
import { BUNDLED_TAX_TABLES } from '~/services/tax/taxTables';

const GENERAL = { kind: 'general' };

// Columns: work month, payment month, pay, dependents, alimony, scheme, social security, income tax.

/** The five worked examples that Receita Federal published for Lei 15.270/2025. */
const RECEITA_FEDERAL_EXAMPLES = [
  ['2025-12', '2026-01', 303_600, 0, 0, GENERAL, 25_773, 0],
  ['2025-12', '2026-01', 400_000, 0, 0, GENERAL, 37_341, 0],
  ['2025-12', '2026-01', 500_000, 0, 0, GENERAL, 50_960, 0],
  ['2025-12', '2026-01', 600_000, 0, 0, GENERAL, 64_960, 38_288],
  [
    '2025-12',
    '2026-01',
    760_720,
    0,
    0,
    { kind: 'flatRate', ratePct: 0, ceilingCents: null },
    0,
    101_627,
  ],
];

const COMPUTED_CASES = [
  ['2024-02', '2024-02', 650_000, 1, 0, GENERAL, 72_882, 63_894],
  ['2024-02', '2024-02', 1_200_000, 0, 0, GENERAL, 90_886, 215_406],
  ['2024-02', '2024-02', 1_800_000, 2, 0, GENERAL, 90_886, 369_979],
  ['2025-04', '2025-04', 650_000, 1, 0, GENERAL, 71_960, 64_147],
  ['2025-04', '2025-04', 1_200_000, 0, 0, GENERAL, 95_163, 214_230],
  ['2025-04', '2025-04', 1_800_000, 2, 0, GENERAL, 95_163, 368_803],
  ['2025-05', '2025-05', 650_000, 1, 0, GENERAL, 71_960, 62_874],
  ['2025-05', '2025-05', 1_200_000, 0, 0, GENERAL, 95_163, 212_957],
  ['2025-05', '2025-05', 1_800_000, 2, 0, GENERAL, 95_163, 367_530],
  ['2026-06', '2026-06', 650_000, 1, 0, GENERAL, 71_151, 51_779],
  ['2026-06', '2026-06', 1_200_000, 0, 0, GENERAL, 98_809, 211_955],
  ['2026-06', '2026-06', 1_800_000, 2, 0, GENERAL, 98_809, 366_527],
  ['2025-04', '2025-05', 1_200_000, 0, 0, GENERAL, 95_163, 212_957],
  ['2025-12', '2026-01', 650_000, 0, 0, GENERAL, 71_960, 56_770],
  ['2026-06', '2026-06', 0, 0, 0, GENERAL, 0, 0],
  ['2026-06', '2026-06', 1_200_000, 0, 0, { kind: 'federal', hasCeiling: false }, 149_914, 197_901],
  ['2026-06', '2026-06', 3_500_000, 1, 0, { kind: 'federal', hasCeiling: false }, 539_314, 718_102],
  [
    '2026-06',
    '2026-06',
    6_000_000,
    0,
    0,
    { kind: 'federal', hasCeiling: false },
    1_024_496,
    1_277_391,
  ],
  ['2026-06', '2026-06', 2_000_000, 0, 0, { kind: 'federal', hasCeiling: true }, 98_809, 431_955],
  [
    '2026-06',
    '2026-06',
    1_200_000,
    1,
    0,
    { kind: 'flatRate', ratePct: 14, ceilingCents: null },
    168_000,
    187_713,
  ],
  ['2026-06', '2026-06', 410_609, 0, 0, { kind: 'resident', ratePct: 11 }, 45_167, 0],
  ['2026-06', '2026-06', 410_609, 0, 0, { kind: 'resident', ratePct: 20 }, 82_122, 0],
  ['2026-06', '2026-07', 502_000, 0, 0, GENERAL, 50_431, 0],
  ['2026-06', '2026-07', 503_000, 0, 0, GENERAL, 50_571, 1_074],
  ['2026-06', '2026-07', 900_000, 0, 120_000, GENERAL, 98_809, 96_455],
];

function calculateForPay(payCents, overrides = {}, tables = BUNDLED_TAX_TABLES) {
  const input = {
    workMonth: '2026-06',
    paymentMonth: '2026-07',
    contributionBaseCents: payCents,
    taxableIncomeCents: payCents,
    dependentCount: 0,
    alimonyCents: 0,
    scheme: GENERAL,
    ...overrides,
  };
  return calculateWithholding(input, tables);
}

describe.each([
  ["Receita Federal's example", RECEITA_FEDERAL_EXAMPLES],
  ['case computed from the tables', COMPUTED_CASES],
])('%s', (_origin, cases) => {
  test.each(cases)(
    'worked %s, paid %s: %i centavos, %i dependents, alimony %i, %j withholds %i and %i',
    (workMonth, paymentMonth, payCents, dependentCount, alimonyCents, scheme, ...expected) => {
      const overrides = { workMonth, paymentMonth, dependentCount, alimonyCents, scheme };
      const [socialSecurityCents, incomeTaxCents] = expected;
      expect(calculateForPay(payCents, overrides)).toEqual({ socialSecurityCents, incomeTaxCents });
    }
  );
});

test('a month before the first table has no estimate', () => {
  expect(calculateForPay(500_000, { workMonth: '2024-01', paymentMonth: '2024-02' })).toBeNull();
});

test('the order of the tables does not matter', () => {
  expect(calculateForPay(1_200_000, {}, [...BUNDLED_TAX_TABLES].reverse())).toEqual({
    socialSecurityCents: 98_809,
    incomeTaxCents: 211_955,
  });
});

test('a table without the optional fields gives the plain bracket formula', () => {
  const { simplifiedDiscount, reduction, minimumWithholding, ...table } = BUNDLED_TAX_TABLES[3];
  expect(calculateForPay(500_000, {}, [table])).toEqual({
    socialSecurityCents: 50_151,
    incomeTaxCents: 33_667,
  });
});

test('a flat rate stops at its own ceiling', () => {
  const scheme = { kind: 'flatRate', ratePct: 14, ceilingCents: 800_000 };
  expect(calculateForPay(1_200_000, { scheme }).socialSecurityCents).toBe(112_000);
});

test("a resident's contribution stops at the INSS ceiling", () => {
  const scheme = { kind: 'resident', ratePct: 11 };
  expect(calculateForPay(1_200_000, { scheme }).socialSecurityCents).toBe(93_231);
});

test('a year without federal limits continues its own brackets with the earliest known ones', () => {
  const overrides = { workMonth: '2025-06', scheme: { kind: 'federal', hasCeiling: false } };
  // 951.6344 up to the ceiling of 8,157.41, then 14.5% of 3,842.59.
  expect(calculateForPay(1_200_000, overrides).socialSecurityCents).toBe(150_881);
});

test('higher pay never lowers a withholding, and the two never exceed the pay', () => {
  const pay = fc.oneof(fc.nat(1_000_000), fc.nat(1_000_000_000));
  const property = fc.property(pay, fc.integer({ min: 100, max: 100_000 }), (payCents, raise) => {
    const before = calculateForPay(payCents);
    const after = calculateForPay(payCents + raise);
    expect(after.socialSecurityCents).toBeGreaterThanOrEqual(before.socialSecurityCents);
    expect(after.incomeTaxCents).toBeGreaterThanOrEqual(before.incomeTaxCents);
    expect(before.socialSecurityCents + before.incomeTaxCents).toBeLessThanOrEqual(payCents);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
