import { EditPaymentForm } from '~/components/money/EditPaymentForm';
import { NotFoundScreen } from '~/components/NotFoundScreen';
import { payments } from '~/database/schema';
import { useRouteRecord } from '~/hooks/money/useRouteRecord';

export default function EditPaymentRoute() {
  const payment = useRouteRecord(payments);
  return payment ? <EditPaymentForm payment={payment} /> : <NotFoundScreen />;
}
