import {
  amountSchema,
  optionalAmountSchema,
  percentSchema,
  positiveAmountSchema,
} from '~/utils/forms/fieldSchemas';

const getMessages = (schema, text) =>
  schema.safeParse(text).error.issues.map((issue) => issue.message);

test('the largest amount is R$ 10,000,000', () => {
  expect(amountSchema.parse(' R$ 10.000.000,00 ')).toBe(1_000_000_000);
});

test.each([
  ['', 'amountRequired'],
  ['1.5.0', 'amountInvalid'],
  ['-20', 'amountInvalid'],
  ['10.000.000,01', 'amountTooLarge'],
])('the amount "%s" is refused as %s', (text, expectedKey) => {
  expect(getMessages(amountSchema, text)).toEqual([`common.validation.${expectedKey}`]);
});

test('a positive amount refuses zero', () => {
  expect(getMessages(positiveAmountSchema, '0,00')).toEqual([
    'common.validation.amountNotPositive',
  ]);
});

test('a blank optional amount is null', () => {
  expect(optionalAmountSchema.parse(' ')).toBeNull();
});

test.each([
  ['15,5', 1550],
  ['6 %', 600],
  ['1.15', 115],
  ['100', 10_000],
])('the percentage "%s" is %i basis points', (text, expected) => {
  expect(percentSchema.parse(text)).toBe(expected);
});

test.each(['', '100,01', '6,125', 'six'])('the percentage "%s" is refused', (text) => {
  expect(getMessages(percentSchema, text)).toEqual(['common.validation.percentInvalid']);
});
