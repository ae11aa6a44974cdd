import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Field } from '~/components/ui';
import type { Month } from '~/domain/dates';
import type { PaymentTarget } from '~/domain/payments/allocation';
import { useFormatter } from '~/hooks/useFormatter';
import { capitalize } from '~/utils/format';
import type { PaymentFormInput } from '~/utils/forms/paymentFormValues';

interface OtherMonthsFieldProps {
  targets: readonly PaymentTarget[];
  onValueChange(): void;
}

/** Selects the other unpaid months that the same deposit pays. */
export function OtherMonthsField({ targets, onValueChange }: OtherMonthsFieldProps) {
  const { t } = useTranslation();
  const { formatCompactAmount, formatShortMonth } = useFormatter();
  const { field } = useController<PaymentFormInput, 'otherMonths'>({ name: 'otherMonths' });

  function toggleMonth(month: Month) {
    const otherMonths = field.value.filter((selectedMonth) => selectedMonth !== month);
    field.onChange(field.value.includes(month) ? otherMonths : [...otherMonths, month]);
    onValueChange();
  }

  if (targets.length === 0) return null;
  return (
    <Field label={t('money.payment.otherMonths')}>
      <View className="flex-row flex-wrap gap-x-2">
        {targets.map(({ month, pendingCents }) => (
          <Chip
            key={month}
            role="checkbox"
            icon={field.value.includes(month) ? 'check' : 'plus'}
            label={`${capitalize(formatShortMonth(month))} · ${formatCompactAmount(pendingCents)}`}
            isSelected={field.value.includes(month)}
            onPress={() => toggleMonth(month)}
          />
        ))}
      </View>
    </Field>
  );
}
