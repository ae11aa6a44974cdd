import fc from 'fast-check';

import { parseAmount } from '~/domain/money';
import { createFormatter } from '~/utils/format';

const portuguese = createFormatter('pt-BR');
const english = createFormatter('en');

test.each([
  ['formatAmount', 123_456_789, 'R$\u00a01.234.567,89', 'R$\u00a01,234,567.89'],
  ['formatAmount', 5, 'R$\u00a00,05', 'R$\u00a00.05'],
  ['formatAmount', -150_000, '−R$\u00a01.500,00', '−R$\u00a01,500.00'],
  ['formatCompactAmount', 150_000, 'R$\u00a01.500', 'R$\u00a01,500'],
  ['formatCompactAmount', 150_050, 'R$\u00a01.500,50', 'R$\u00a01,500.50'],
  ['formatAmountInput', null, '', ''],
  ['formatPercent', 27.5, '27,5%', '27.5%'],
  ['formatDuration', 0, '0 h', '0 h'],
  ['formatDuration', 26, '26 min', '26 min'],
  ['formatDuration', 750, '12 h 30 min', '12 h 30 min'],
  ['formatDuration', 120_000, '2.000 h', '2,000 h'],
  ['formatShortDateWithWeekday', '2026-10-17', 'Sáb, 17 out', 'Sat, 17 Oct'],
  ['formatLongDate', '2027-03-01', '1 de março de 2027', '1 March 2027'],
  ['formatNumericDate', '2026-11-05', '05/11/2026', '05/11/2026'],
  ['formatMonthTitle', '2026-10', 'Outubro de 2026', 'October 2026'],
])('%s(%j) gives "%s" and "%s"', (functionName, value, expectedPortuguese, expectedEnglish) => {
  expect(portuguese[functionName](value)).toBe(expectedPortuguese);
  expect(english[functionName](value)).toBe(expectedEnglish);
});

test('a formatted amount parses back to the same centavos in either language', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000_000), fc.constantFrom(portuguese, english), (cents, formatter) => {
      expect(parseAmount(formatter.formatAmountInput(cents))).toBe(cents);
      expect(parseAmount(formatter.formatCompactAmount(cents))).toBe(cents);
    }),
    { seed: 1 }
  );
});
