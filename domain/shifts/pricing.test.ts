import { priceShift } from '~/domain/shifts/pricing';
import { buildWorkplace, parseInstant } from '~/test/factories';

const RATES = {
  rateCents: 120_000,
  nightRateCents: 140_000,
  weekendRateCents: 160_000,
  weekendNightRateCents: 180_000,
};

function getPrice(terms, localStart, minuteCount = 720, overrides = {}) {
  const start = parseInstant(localStart);
  const end = start + minuteCount * 60_000;
  const shift = { start, end, plannedStart: null, kind: 'workload', amountOverrideCents: null };
  return priceShift({ ...shift, ...overrides }, buildWorkplace({ terms }));
}

test.each([
  ['a weekday morning', '2026-10-21 07:00', 120_000],
  ['17:29, which rounds to 17:00', '2026-10-21 17:29', 120_000],
  ['17:30, which rounds to 18:00', '2026-10-21 17:30', 140_000],
  ['04:29, which rounds to 04:00', '2026-10-21 04:29', 140_000],
  ['04:30, which rounds to 05:00', '2026-10-21 04:30', 120_000],
  ['a Friday night', '2026-10-23 19:00', 140_000],
  ['a Saturday morning', '2026-10-24 07:00', 160_000],
  ['a Sunday night', '2026-10-25 19:00', 180_000],
  ['a Monday that is a national holiday', '2026-10-12 07:00', 160_000],
])('selects the rate for a start on %s', (_name, localStart, expectedCents) => {
  expect(getPrice(RATES, localStart).amountCents).toBe(expectedCents);
});

test('Friday night is weekend when the terms say so', () => {
  const terms = { ...RATES, fridayNightIsWeekend: true };
  expect(getPrice(terms, '2026-10-23 19:00').amountCents).toBe(180_000);
});

test('the early hours of Friday are not Friday night', () => {
  const terms = { ...RATES, fridayNightIsWeekend: true };
  expect(getPrice(terms, '2026-10-23 01:00').amountCents).toBe(140_000);
});

test.each([
  [{ weekendNightRateCents: null }, 160_000],
  [{ weekendNightRateCents: null, weekendRateCents: null }, 140_000],
  [{ weekendNightRateCents: null, weekendRateCents: null, nightRateCents: null }, 120_000],
])('a weekend night with %j falls back to %i', (missingRates, expectedCents) => {
  expect(getPrice({ ...RATES, ...missingRates }, '2026-10-24 19:00').amountCents).toBe(
    expectedCents
  );
});

test('the planned start selects the rate after an early arrival', () => {
  const plannedStart = parseInstant('2026-10-21 19:00');
  expect(getPrice(RATES, '2026-10-21 17:10', 720, { plannedStart }).amountCents).toBe(140_000);
});

test('hourly pay rounds half up once per shift', () => {
  expect(getPrice({ payType: 'hourly', rateCents: 8645 }, '2026-10-21 07:00', 90).amountCents).toBe(
    12_968
  );
});

test('hourly pay uses the fixed window instead of the duration', () => {
  const terms = { payType: 'hourly', rateCents: 10_000, fixedWindowH: 6 };
  expect(getPrice(terms, '2026-10-21 07:00', 400).amountCents).toBe(60_000);
});

test('an override of zero replaces the rate', () => {
  expect(getPrice(RATES, '2026-10-21 07:00', 720, { amountOverrideCents: 0 }).amountCents).toBe(0);
});

test('a salaried workload shift has no amount of its own', () => {
  const terms = { payType: 'monthly', rateCents: 1_200_000, contractHoursMonth: 120 };
  expect(getPrice(terms, '2026-10-21 07:00').amountCents).toBe(0);
});

test.each([
  ['before the first terms', '2026-01-14 07:00', 100_000],
  ['on the last night before a raise', '2026-06-30 22:00', 100_000],
  ['after a raise', '2026-07-01 07:00', 110_000],
])('prices a shift %s by the terms of its month', (_name, localStart, expectedCents) => {
  const terms = [
    { validFromMonth: '2026-03', rateCents: 100_000 },
    { validFromMonth: '2026-07', rateCents: 110_000 },
  ];
  expect(getPrice(terms, localStart).amountCents).toBe(expectedCents);
});

test('an extra shift without contracted hours is not reported as included in the salary', () => {
  const price = getPrice({ payType: 'monthly' }, '2026-10-21 07:00', 720, { kind: 'extra' });
  expect(price.reason).toEqual({ kind: 'needsContractHours' });
});
