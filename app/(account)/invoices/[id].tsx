import { NotFoundScreen } from '~/components/NotFoundScreen';
import { InvoiceForm } from '~/components/tax/InvoiceForm';
import { invoices } from '~/database/schema';
import { useRouteRecord } from '~/hooks/money/useRouteRecord';

export default function EditInvoiceRoute() {
  const invoice = useRouteRecord(invoices);
  return invoice ? <InvoiceForm invoice={invoice} /> : <NotFoundScreen />;
}
