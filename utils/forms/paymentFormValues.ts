import { z } from 'zod/v3';

import type { Payment } from '~/database/schema';
import { type Cents, clampToZero, subtractCents } from '~/domain/money';
import { type PaymentTarget, REMAINDER_KINDS } from '~/domain/payments/allocation';
import type { Formatter } from '~/utils/format';
import { amountSchema, optionalAmountSchema } from '~/utils/forms/fieldSchemas';

export const paymentFormSchema = z.object({
  workplaceId: z.string(),
  month: z.string(),
  otherMonths: z.array(z.string()),
  amount: amountSchema,
  receivedOn: z.string(),
  remainderKind: z.enum(REMAINDER_KINDS),
  /** Blank means the whole remainder. */
  remainderAmount: optionalAmountSchema,
});

export type PaymentFormInput = z.input<typeof paymentFormSchema>;

export const UNANSWERED_REMAINDER = { remainderKind: 'owed', remainderAmount: '' } as const;

/**
 * A payment that settled its month keeps doing so when its amount is corrected. Otherwise its
 * withheld or written-off amount is fixed, so that editing never absorbs a later debt.
 */
export function convertPaymentToInput(
  payment: Payment,
  target: PaymentTarget | undefined,
  { formatAmountInput }: Formatter
): PaymentFormInput {
  const { workplaceId, month, receivedOn, amountCents, withheldCents, writtenOffCents } = payment;
  const remainderCents = target && clampToZero(subtractCents(target.pendingCents, amountCents));
  const describeRemainder = (remainderKind: PaymentFormInput['remainderKind'], cents: Cents) =>
    cents > 0 && {
      remainderKind,
      remainderAmount: cents === remainderCents ? '' : formatAmountInput(cents),
    };
  return {
    workplaceId,
    month,
    otherMonths: [],
    amount: formatAmountInput(amountCents),
    receivedOn,
    ...(describeRemainder('withheld', withheldCents) ||
      describeRemainder('writtenOff', writtenOffCents) ||
      UNANSWERED_REMAINDER),
  };
}
