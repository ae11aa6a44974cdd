import { TaxSlipForm } from '~/components/tax/TaxSlipForm';
import { useToday } from '~/hooks/useDatabaseQuery';
import { useMonthParam } from '~/hooks/useMonthParam';

export default function NewTaxSlipRoute() {
  return <TaxSlipForm taxSlip={{ referenceMonth: useMonthParam(), paidOn: useToday() }} />;
}
