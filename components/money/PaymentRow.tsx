import { useTranslation } from 'react-i18next';

import { AmountRow } from '~/components/money/AmountRow';
import type { Payment } from '~/database/schema';
import { useFormatter } from '~/hooks/useFormatter';

interface PaymentRowProps {
  title: string;
  payment: Pick<Payment, 'amountCents' | 'withheldCents' | 'writtenOffCents'>;
  detail?: string;
  onPress?(): void;
}

/** Shows what arrived, and under it what was withheld or written off. */
export function PaymentRow({ title, payment, detail, onPress }: PaymentRowProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { amountCents, withheldCents, writtenOffCents } = payment;
  const details = [
    detail,
    withheldCents > 0 && t('money.payment.withheldPart', { amount: formatAmount(withheldCents) }),
    writtenOffCents > 0 &&
      t('money.payment.writtenOffPart', { amount: formatAmount(writtenOffCents) }),
  ];
  return (
    <AmountRow
      title={title}
      subtitle={details.filter(Boolean).join('\n')}
      cents={amountCents}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
