import { z } from 'zod/v3';

import type { Month } from '~/domain/dates';
import { MAX_CONTRACT_HOURS } from '~/domain/limits';
import { type ContributionScheme, EMPLOYMENT_TYPES, PAY_TYPES } from '~/domain/workplaces/payTerms';
import type { TermsDraft } from '~/domain/workplaces/termsHistory';
import type { Formatter } from '~/utils/format';
import {
  amountSchema,
  asErrorKey,
  optionalAmountSchema,
  percentSchema,
  rejectValue,
} from '~/utils/forms/fieldSchemas';

const SUGGESTED_FLAT_RATE_PCT = 14;
export const RESIDENT_RATE_PCTS = [11, 20] as const;

export const contractHoursSchema = z
  .string()
  .trim()
  .regex(/^(\d+\s*h?)?$/i, asErrorKey('workplaces.errors.contractHoursInvalid'))
  .transform((text) => (text === '' ? null : parseInt(text, 10)))
  .refine(
    (hours) => hours === null || (hours >= 1 && hours <= MAX_CONTRACT_HOURS),
    asErrorKey('workplaces.errors.contractHoursInvalid')
  );

const inputSchema = z.object({
  validFromMonth: z.string(),
  payType: z.enum(PAY_TYPES),
  rate: z.string(),
  nightRate: z.string(),
  weekendRate: z.string(),
  weekendNightRate: z.string(),
  fridayNightIsWeekend: z.boolean(),
  fixedWindowH: z.union([z.literal(6), z.literal(12), z.null()]),
  contractHours: z.string(),
  payDay: z.number(),
  paymentDelayMonths: z.number(),
  employment: z.enum(EMPLOYMENT_TYPES),
  schemeKind: z.enum(['general', 'federal', 'flatRate', 'resident']).nullable(),
  hasFederalCeiling: z.boolean(),
  flatRate: z.string(),
  flatRateCeiling: z.string(),
  residentRatePct: z.number(),
});

export type TermsInput = z.input<typeof inputSchema>;

/** Parses a text field on demand, so that a field hidden by another choice never blocks saving. */
function parseField<Output>(
  input: TermsInput,
  name: keyof TermsInput,
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  context: z.RefinementCtx
): Output {
  const result = schema.safeParse(input[name]);
  if (result.success) return result.data;
  context.addIssue({
    code: 'custom',
    path: [name],
    message: result.error.issues[0]?.message,
    fatal: true,
  });
  return z.NEVER;
}

function parseScheme(input: TermsInput, context: z.RefinementCtx): ContributionScheme | null {
  if (input.employment === 'selfEmployed') return null;
  switch (input.schemeKind) {
    case 'general':
      return { kind: 'general' };
    case 'federal':
      return { kind: 'federal', hasCeiling: input.hasFederalCeiling };
    case 'resident':
      return { kind: 'resident', ratePct: input.residentRatePct };
    case 'flatRate':
      return {
        kind: 'flatRate',
        ratePct: parseField(input, 'flatRate', percentSchema, context) / 100,
        ceilingCents: parseField(input, 'flatRateCeiling', optionalAmountSchema, context),
      };
    case null:
      return rejectValue(context, 'workplaces.errors.schemeRequired', ['schemeKind']);
  }
}

export const termsSchema = inputSchema.transform((input, context): TermsDraft => {
  const isMonthly = input.payType === 'monthly';
  const parseSpecialRate = (name: keyof TermsInput) =>
    isMonthly ? null : parseField(input, name, optionalAmountSchema, context);

  return {
    validFromMonth: input.validFromMonth,
    payType: input.payType,
    rateCents: parseField(input, 'rate', amountSchema, context),
    nightRateCents: parseSpecialRate('nightRate'),
    weekendRateCents: parseSpecialRate('weekendRate'),
    weekendNightRateCents: parseSpecialRate('weekendNightRate'),
    fridayNightIsWeekend: !isMonthly && input.fridayNightIsWeekend,
    fixedWindowH: input.fixedWindowH,
    contractHoursMonth: parseField(input, 'contractHours', contractHoursSchema, context),
    payDay: input.payDay,
    paymentDelayMonths: input.paymentDelayMonths,
    employment: input.employment,
    contributionScheme: parseScheme(input, context),
  };
});

/** Without `terms`, returns the defaults of a new workplace. */
export function toTermsInput(
  validFromMonth: Month,
  { formatAmountInput, formatNumber }: Formatter,
  terms?: TermsDraft
): TermsInput {
  const scheme = terms?.contributionScheme;
  return {
    validFromMonth,
    payType: terms?.payType ?? 'perShift',
    rate: formatAmountInput(terms?.rateCents ?? null),
    nightRate: formatAmountInput(terms?.nightRateCents ?? null),
    weekendRate: formatAmountInput(terms?.weekendRateCents ?? null),
    weekendNightRate: formatAmountInput(terms?.weekendNightRateCents ?? null),
    fridayNightIsWeekend: terms?.fridayNightIsWeekend ?? false,
    fixedWindowH: terms?.fixedWindowH ?? null,
    contractHours: String(terms?.contractHoursMonth ?? ''),
    payDay: terms?.payDay ?? 5,
    paymentDelayMonths: terms?.paymentDelayMonths ?? 1,
    employment: terms?.employment ?? 'selfEmployed',
    schemeKind: scheme?.kind ?? null,
    hasFederalCeiling: scheme?.kind === 'federal' ? scheme.hasCeiling : true,
    flatRate: formatNumber(scheme?.kind === 'flatRate' ? scheme.ratePct : SUGGESTED_FLAT_RATE_PCT),
    flatRateCeiling: formatAmountInput(scheme?.kind === 'flatRate' ? scheme.ceilingCents : null),
    residentRatePct: scheme?.kind === 'resident' ? scheme.ratePct : RESIDENT_RATE_PCTS[0],
  };
}
