import type { Payment } from '~/database/schema';
import type { Month } from '~/domain/dates';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { listPaymentTargets } from '~/services/money/paymentTargets';

export function usePaymentTargets(workplaceId: string, month: Month, editedPayment?: Payment) {
  return useDatabaseQuery(
    ['money', 'paymentTargets', workplaceId, month, editedPayment],
    (context) => listPaymentTargets(context, workplaceId, month, editedPayment)
  );
}
