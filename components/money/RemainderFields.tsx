import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountField, ChoiceField } from '~/components/ui';
import type { Cents } from '~/domain/money';
import { REMAINDER_KINDS } from '~/domain/payments/allocation';
import { useFormatter } from '~/hooks/useFormatter';
import type { PaymentFormInput } from '~/utils/forms/paymentFormValues';

/** Asks what the difference between the amount received and the pending amount is. */
export function RemainderFields({ remainderCents }: { remainderCents: Cents }) {
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput } = useFormatter();
  const { control, setValue } = useFormContext<PaymentFormInput>();
  const [kind, amountText] = useWatch({ control, name: ['remainderKind', 'remainderAmount'] });
  if (remainderCents === 0 && amountText === '') return null;

  return (
    <>
      <ChoiceField
        control={control}
        name="remainderKind"
        variant="list"
        label={t('money.payment.remainderQuestion', { amount: formatAmount(remainderCents) })}
        options={REMAINDER_KINDS.map((value) => ({
          value,
          label: t(`money.payment.remainder.${value}`),
          description: t(`money.payment.remainderHint.${value}`),
        }))}
        onValueChange={(value) => value === 'owed' && setValue('remainderAmount', '')}
      />
      {kind !== 'owed' && (
        <AmountField
          control={control}
          name="remainderAmount"
          label={t(`money.payment.remainderAmount.${kind}`)}
          hint={t('money.payment.remainderAmountHint')}
          placeholder={formatAmountInput(remainderCents)}
        />
      )}
    </>
  );
}
