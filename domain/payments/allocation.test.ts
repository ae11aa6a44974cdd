import fc from 'fast-check';

import {
  allocateDeposit,
  applyRemainder,
  createPaymentTarget,
  getSettledCents,
  sumRemainders,
} from '~/domain/payments/allocation';

const createTarget = (month, pendingCents, fullPaymentCents = pendingCents) => ({
  month,
  pendingCents,
  fullPaymentCents,
});

test.each([
  ['nothing has arrived', 1_200_000, 0, 889_236, 889_236],
  ['an advance has arrived', 720_000, 480_000, 889_236, 409_236],
  ['more than the net has arrived', 300_000, 900_000, 889_236, 0],
  ['less than the net is pending', 100_000, 0, 889_236, 100_000],
  ['there is no payslip', 300_000, 300_000, null, 300_000],
  ['the month is overpaid', -5_000, 305_000, null, 0],
])('the full payment when %s', (_name, pendingCents, receivedCents, netCents, expectedCents) => {
  const target = createPaymentTarget({ month: '2026-10', pendingCents, receivedCents }, netCents);
  expect(target.fullPaymentCents).toBe(expectedCents);
});

test('a deposit pays the oldest month first', () => {
  const targets = [createTarget('2026-08', 280_000), createTarget('2026-09', 450_000)];
  expect(allocateDeposit(500_000, targets)).toMatchObject([
    { amountCents: 280_000, withheldCents: 0, remainderCents: 0 },
    { amountCents: 220_000, withheldCents: 0, remainderCents: 230_000 },
  ]);
});

test('an earlier salary that a deposit pays net leaves no debt', () => {
  const targets = ['2026-08', '2026-09'].map((month) => createTarget(month, 1_200_000, 889_236));
  expect(allocateDeposit(1_000_000, targets)).toMatchObject([
    { amountCents: 889_236, withheldCents: 310_764, remainderCents: 0 },
    { amountCents: 110_764, withheldCents: 0, remainderCents: 1_089_236 },
  ]);
});

test('a surplus overpays the last month', () => {
  const targets = [createTarget('2026-08', 100_000), createTarget('2026-09', 100_000)];
  expect(allocateDeposit(250_000, targets).map((row) => row.amountCents)).toEqual([
    100_000, 150_000,
  ]);
});

test.each([
  ['owed', null, { withheldCents: 0, writtenOffCents: 0, remainderCents: 40_000 }],
  ['withheld', null, { withheldCents: 40_000, writtenOffCents: 0, remainderCents: 0 }],
  ['writtenOff', null, { withheldCents: 0, writtenOffCents: 40_000, remainderCents: 0 }],
  ['withheld', 6_150, { withheldCents: 6_150, writtenOffCents: 0, remainderCents: 33_850 }],
])('a remainder that is %s with amount %s', (kind, totalCents, expected) => {
  const allocations = allocateDeposit(60_000, [createTarget('2026-10', 100_000)]);
  expect(applyRemainder(allocations, kind, totalCents)).toMatchObject([expected]);
});

test('allocation keeps every centavo, and a withheld remainder settles every month', () => {
  const target = fc
    .tuple(fc.nat(2_000_000), fc.nat(500_000))
    .map(([netCents, taxCents]) => createTarget('2026-10', netCents + taxCents, netCents));
  const targetList = fc.array(target, { minLength: 1, maxLength: 6 });
  const property = fc.property(fc.nat(8_000_000), targetList, (depositCents, targets) => {
    const rows = applyRemainder(allocateDeposit(depositCents, targets), 'withheld', null);
    expect(rows.reduce((total, row) => total + row.amountCents, 0)).toBe(depositCents);
    expect(sumRemainders(rows)).toBe(0);
    rows.forEach((row, index) => {
      expect(getSettledCents(row)).toBe(Math.max(targets[index].pendingCents, row.amountCents));
    });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
