import { z } from 'zod/v3';

const hasAtMostDecimals = (digitCount: number) => (value: number) =>
  Number(value.toFixed(digitCount)) === value;

const amountSchema = z.number().min(0).max(10_000_000).refine(hasAtMostDecimals(2));
const ratePctSchema = z.number().min(0).max(100).refine(hasAtMostDecimals(4));

/** The limits ascend, and only the last one can be null. */
function hasAscendingLimits(brackets: readonly { upTo: number | null }[]): boolean {
  const limits = brackets.map((bracket) => bracket.upTo ?? Infinity);
  return limits.every((limit, index) => limit > (limits[index - 1] ?? -1));
}

const socialBracketSchema = z.object({ upTo: amountSchema.nullable(), ratePct: ratePctSchema });
const socialBracketsSchema = z.array(socialBracketSchema).min(1).refine(hasAscendingLimits);
const incomeBracketsSchema = z
  .array(socialBracketSchema.extend({ deduction: amountSchema }))
  .min(1)
  .refine(hasAscendingLimits);

const reductionSchema = z
  .object({
    fullUpTo: amountSchema,
    fullAmount: amountSchema,
    partialUpTo: amountSchema,
    partialBase: amountSchema,
    partialFactor: z.number().min(0).max(1).refine(hasAtMostDecimals(6)),
  })
  .refine((reduction) => reduction.fullUpTo <= reduction.partialUpTo);

/** A table as published, in decimal BRL. Fields that a newer server adds are dropped. */
export const taxTableFileSchema = z.object({
  version: z.string().min(1),
  validFrom: z.string().date(),
  source: z.string().optional(),
  socialBrackets: socialBracketsSchema,
  socialCeiling: amountSchema,
  federalBrackets: socialBracketsSchema.optional(),
  incomeBrackets: incomeBracketsSchema,
  dependentDeduction: amountSchema,
  simplifiedDiscount: amountSchema.optional(),
  minimumWithholding: amountSchema.optional(),
  reduction: reductionSchema.optional(),
  annual: z
    .object({
      year: z.number().int(),
      brackets: incomeBracketsSchema,
      simplifiedRatePct: ratePctSchema,
      simplifiedLimit: amountSchema,
      dependentDeduction: amountSchema,
      reduction: reductionSchema.optional(),
    })
    .optional(),
});

export type TaxTableFile = z.infer<typeof taxTableFileSchema>;
