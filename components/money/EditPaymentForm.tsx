import { PaymentForm } from '~/components/money/PaymentForm';
import type { Payment } from '~/database/schema';
import { usePaymentTargets } from '~/hooks/money/usePaymentTargets';
import { useFormatter } from '~/hooks/useFormatter';
import { convertPaymentToInput } from '~/utils/forms/paymentFormValues';

export function EditPaymentForm({ payment }: { payment: Payment }) {
  const formatter = useFormatter();
  const [target] = usePaymentTargets(payment.workplaceId, payment.month, payment);
  const defaultValues = convertPaymentToInput(payment, target, formatter);
  return <PaymentForm defaultValues={defaultValues} payment={payment} />;
}
