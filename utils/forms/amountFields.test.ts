import { AMOUNT_FORMS } from '~/test/moneyFactories';
import { createFormatter } from '~/utils/format';
import { shiftFormSchema } from '~/utils/forms/shiftFormValues';
import { termsSchema, toTermsInput } from '~/utils/forms/termsSchema';

test.each(AMOUNT_FORMS)('each amount of the pay terms reads "%s" as %i centavos', (text, cents) => {
  const terms = termsSchema.parse({
    ...toTermsInput('2026-10', createFormatter('en')),
    employment: 'public',
    schemeKind: 'flatRate',
    rate: text,
    nightRate: text,
    weekendRate: text,
    weekendNightRate: text,
    flatRateCeiling: text,
  });

  expect(terms).toMatchObject({
    rateCents: cents,
    nightRateCents: cents,
    weekendRateCents: cents,
    weekendNightRateCents: cents,
    contributionScheme: { ceilingCents: cents },
  });
});

test.each(AMOUNT_FORMS)(
  'the amount override of a shift reads "%s" as %i centavos',
  (text, cents) => {
    expect(shiftFormSchema.shape.amountOverride.parse(text)).toBe(cents);
  }
);
