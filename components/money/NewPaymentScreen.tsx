import { useTranslation } from 'react-i18next';

import { PaymentForm } from '~/components/money/PaymentForm';
import { NoWorkplaceState } from '~/components/shifts/NoWorkplaceState';
import { Screen } from '~/components/ui';
import type { Month } from '~/domain/dates';
import { useMonthBalances } from '~/hooks/money/useBalances';
import { useToday } from '~/hooks/useToday';
import { useWorkplaces } from '~/hooks/useWorkplaces';
import { UNANSWERED_REMAINDER } from '~/utils/forms/paymentFormValues';

interface NewPaymentScreenProps {
  /** Defaults to the first workplace that owes something in `month`. */
  workplaceId: string | undefined;
  month: Month;
}

export function NewPaymentScreen({ workplaceId, month }: NewPaymentScreenProps) {
  const { t } = useTranslation();
  const receivedOn = useToday();
  const workplaces = useWorkplaces();
  const balances = useMonthBalances(month).rows.map((row) => row.balance);
  const workplace =
    workplaces.find(({ id }) => id === workplaceId) ??
    (balances.find((balance) => balance.pendingCents > 0) ?? balances[0])?.workplace ??
    workplaces[0];

  if (!workplace) {
    return (
      <Screen leading="close" title={t('money.payment.newTitle')}>
        <NoWorkplaceState />
      </Screen>
    );
  }
  const values = { workplaceId: workplace.id, month, otherMonths: [], amount: '', receivedOn };
  return <PaymentForm defaultValues={{ ...values, ...UNANSWERED_REMAINDER }} />;
}
