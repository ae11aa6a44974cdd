import { NotFoundScreen } from '~/components/NotFoundScreen';
import { TaxSlipForm } from '~/components/tax/TaxSlipForm';
import { taxSlips } from '~/database/schema';
import { useRouteRecord } from '~/hooks/money/useRouteRecord';

export default function EditTaxSlipRoute() {
  const taxSlip = useRouteRecord(taxSlips);
  return taxSlip ? <TaxSlipForm taxSlip={taxSlip} /> : <NotFoundScreen />;
}
