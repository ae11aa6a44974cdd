import { z } from 'zod/v3';

import { PAY_ITEM_KINDS, PAY_ITEM_TAXATIONS } from '~/domain/ledger/payItem';
import { MAX_NAME_LENGTH } from '~/domain/limits';
import { asErrorKey, percentSchema, positiveAmountSchema } from '~/utils/forms/fieldSchemas';

const nameSchema = z.string().trim().max(MAX_NAME_LENGTH, asErrorKey('tax.nameTooLong'));

export const invoiceFormSchema = z.object({
  workplaceId: z.string(),
  number: nameSchema,
  issuedOn: z.string(),
  amountCents: positiveAmountSchema,
  taxRatePct: percentSchema.transform((basisPoints) => basisPoints / 100),
});

export const taxSlipFormSchema = z.object({
  description: nameSchema,
  referenceMonth: z.string(),
  amountCents: positiveAmountSchema,
  paidOn: z.string().nullable(),
});

export const payItemFormSchema = z
  .object({
    workplaceId: z.string(),
    name: nameSchema.min(1, asErrorKey('common.validation.required')),
    kind: z.enum(PAY_ITEM_KINDS),
    amountCents: positiveAmountSchema,
    frequency: z.enum(['once', 'recurring']),
    validFromMonth: z.string(),
    validToMonth: z.string().nullable(),
    affectsSocialSecurityBase: z.boolean(),
    affectsPublicSchemeBase: z.boolean(),
    affectsIncomeTaxBase: z.boolean(),
    taxation: z.enum(PAY_ITEM_TAXATIONS),
  })
  .transform(({ frequency, ...item }) =>
    frequency === 'once' ? { ...item, validToMonth: item.validFromMonth } : item
  )
  .refine((item) => item.validFromMonth <= (item.validToMonth ?? item.validFromMonth), {
    path: ['validToMonth'],
    message: asErrorKey('tax.payItem.endBeforeStart'),
  });

export type PayItemFormInput = z.input<typeof payItemFormSchema>;
