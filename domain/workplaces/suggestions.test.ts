import { suggestCode, suggestColor } from '~/domain/workplaces/suggestions';

test.each([
  ['Hospital São Lucas', [], 'HSL'],
  ['Hospital das Clínicas', [], 'HC'],
  ['UPA Vila Mariana', [], 'UPA'],
  ['Ápice', [], 'API'],
  ['UPA Lapa', ['UPA', 'UP1'], 'UP2'],
  ['X', [], 'X1'],
  ['🏥', [], '01'],
])('"%s" with codes %j in use gets the code %s', (name, usedCodes, expected) => {
  expect(suggestCode(name, usedCodes)).toBe(expected);
});

test('suggests the first unused colour', () => {
  expect(suggestColor(['blue', 'purple'])).toBe('teal');
});
