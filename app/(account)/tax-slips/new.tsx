import { TaxSlipForm } from '~/components/tax/TaxSlipForm';
import { useMonthParam } from '~/hooks/useMonthParam';
import { useToday } from '~/hooks/useToday';

export default function NewTaxSlipRoute() {
  return <TaxSlipForm taxSlip={{ referenceMonth: useMonthParam(), paidOn: useToday() }} />;
}
