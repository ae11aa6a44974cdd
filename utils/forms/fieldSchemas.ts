import { z } from 'zod/v3';

import { MAX_NOTES_LENGTH } from '~/domain/limits';
import { MAX_AMOUNT_CENTS, parseAmount, type Cents } from '~/domain/money';
import type { TranslationKey } from '~/locales/i18n';

const PERCENT_PATTERN = /^(\d{1,3}(?:[.,]\d{1,2})?)\s*%?$/;

/** Type-checks a schema's error message, which fields translate. */
export function asErrorKey(key: TranslationKey): string {
  return key;
}

/** Adds an issue inside a `transform`, whose result is then discarded. */
export function rejectValue(
  context: z.RefinementCtx,
  key: TranslationKey,
  path: string[] = []
): never {
  context.addIssue({ code: 'custom', message: key, path, fatal: true });
  return z.NEVER;
}

function transformAmount(text: string, context: z.RefinementCtx): Cents {
  if (text === '') return rejectValue(context, 'common.validation.amountRequired');
  const cents = parseAmount(text);
  if (cents === null) return rejectValue(context, 'common.validation.amountInvalid');
  return cents > MAX_AMOUNT_CENTS
    ? rejectValue(context, 'common.validation.amountTooLarge')
    : cents;
}

/** Text to `Cents`, zero included. */
export const amountSchema = z.string().trim().transform(transformAmount);

export const positiveAmountSchema = amountSchema.refine(
  (cents) => cents > 0,
  asErrorKey('common.validation.amountNotPositive')
);

/** Text to `Cents`, or to null when blank. */
export const optionalAmountSchema = z
  .string()
  .trim()
  .transform((text, context) => (text === '' ? null : transformAmount(text, context)));

/** Text such as `15,5` or `6%` to integer basis points from 0 to 10,000. */
export const percentSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    const numberText = PERCENT_PATTERN.exec(text)?.[1];
    const basisPoints = numberText ? Math.round(Number(numberText.replace(',', '.')) * 100) : null;
    return basisPoints === null || basisPoints > 10_000
      ? rejectValue(context, 'common.validation.percentInvalid')
      : basisPoints;
  });

export const notesSchema = z
  .string()
  .trim()
  .max(MAX_NOTES_LENGTH, asErrorKey('common.validation.notesTooLong'));
