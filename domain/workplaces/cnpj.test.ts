import { formatCnpj, parseCnpj } from '~/domain/workplaces/cnpj';

test.each([
  ['11.222.333/0001-81', '11222333000181'],
  [' 11222333000181 ', '11222333000181'],
  ['12.abc.345/01de-35', '12ABC34501DE35'],
])('"%s" is the CNPJ %s', (text, expected) => {
  expect(parseCnpj(text)).toBe(expected);
});

test.each(['11.222.333/0001-82', '12.ABC.345/01DE-53', '00000000000000', '1122233300018'])(
  '"%s" is not a CNPJ',
  (text) => {
    expect(parseCnpj(text)).toBeNull();
  }
);

test('formats an alphanumeric CNPJ with its punctuation', () => {
  expect(formatCnpj('12ABC34501DE35')).toBe('12.ABC.345/01DE-35');
});
