import type { Month } from '~/domain/dates';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { readMonthPayslips } from '~/services/tax/monthPayslips';

export function useMonthPayslips(month: Month) {
  return useDatabaseQuery(['tax', 'payslips', month], (context) =>
    readMonthPayslips(context, month)
  );
}
