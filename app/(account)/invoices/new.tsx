import { NewInvoiceScreen } from '~/components/tax/NewInvoiceScreen';
import { useMonthParam } from '~/hooks/useMonthParam';

export default function NewInvoiceRoute() {
  return <NewInvoiceScreen month={useMonthParam()} />;
}
