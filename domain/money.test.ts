import fc from 'fast-check';

import { parseAmount, scaleCents, toCents } from '~/domain/money';

describe('parseAmount', () => {
  test.each([
    ['1500', 150_000],
    ['1.500', 150_000],
    ['1,500', 150_000],
    ['1.500,00', 150_000],
    ['1,500.00', 150_000],
    ['1500.5', 150_050],
    ['86,40', 8640],
    ['0,05', 5],
    ['R$ 1.500', 150_000],
    [' r$\u00a01.234.567,89 ', 123_456_789],
    ['19.99', 1999],
  ])('reads %j as %i centavos', (text, expectedCents) => {
    expect(parseAmount(text)).toBe(expectedCents);
  });

  test.each([
    '',
    'R$',
    '-5',
    '1e3',
    '1.50.0',
    '1500.000',
    '0,500',
    '1.500.00',
    '1,5,0',
    '15 00',
    'US$ 5',
    '9'.repeat(30),
  ])('rejects %j', (text) => {
    expect(parseAmount(text)).toBeNull();
  });

  test.each(['pt-BR', 'en-US'])('reads back any amount formatted for %s', (locale) => {
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency: 'BRL' });
    fc.assert(
      fc.property(fc.nat(1_000_000_000), (cents) => {
        expect(parseAmount(format.format(cents / 100))).toBe(cents);
      }),
      { seed: 1 }
    );
  });

  test('returns null or a non-negative integer for any text', () => {
    const amountLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,R$ -e\u00a0') });
    fc.assert(
      fc.property(fc.oneof(amountLikeText, fc.string({ unit: 'binary' })), (text) => {
        const cents = parseAmount(text);
        expect(cents === null || (Number.isSafeInteger(cents) && cents >= 0)).toBe(true);
      }),
      { seed: 1, numRuns: 5000 }
    );
  });
});

describe('scaleCents', () => {
  test('rounds half up', () => {
    expect([scaleCents(5, 1, 2), scaleCents(4, 1, 3), scaleCents(5, 1, 3)]).toEqual([3, 1, 2]);
  });

  test('is exact when the product exceeds the safe integer range', () => {
    expect(scaleCents(999_999_999, 999_999_999, 1_000_000_000)).toBe(999_999_998);
  });
});

test('toCents rejects a fraction', () => {
  expect(() => toCents(0.5)).toThrow(RangeError);
});
