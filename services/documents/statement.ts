import { listPaymentsForMonths, listPaymentsReceived } from '~/database/queries/payments';
import { listInvoices, listTaxSlips } from '~/database/queries/selfEmployed';
import { listShifts } from '~/database/queries/shifts';
import { listWorkplaces } from '~/database/queries/workplaces';
import type { Invoice, Payment, TaxSlip } from '~/database/schema';
import type { LocalDate, Month } from '~/domain/dates';
import type { MonthBalance } from '~/domain/ledger/monthBalance';
import { isCountedShift, type Shift } from '~/domain/shifts/shift';
import type { Payslip } from '~/domain/tax/payslip';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import type { DatabaseContext } from '~/services/databaseContext';
import { listBalances } from '~/services/ledger';
import { listPayslips } from '~/services/tax/payslips';
import { readTaxTableDate } from '~/services/tax/taxTables';

export interface StatementFilter {
  /** `year` covers the calendar year of `month`. */
  period: 'month' | 'year';
  month: Month;
  workplaceId: string | null;
}

export interface WorkplaceStatement {
  workplace: WorkplaceWithTerms;
  /** Only the months that have a shift, an amount or a payment. */
  balances: MonthBalance[];
  shifts: Shift[];
  /** The payments for the period's work, whenever they arrived. */
  payments: Payment[];
  /** The payments that arrived in the period, whichever month they are for. */
  receipts: Payment[];
  payslips: Payslip[];
  invoices: Invoice[];
}

export interface Statement {
  filter: StatementFilter;
  /** The workplace that the statement is limited to. */
  workplace: WorkplaceWithTerms | undefined;
  /** One per selected workplace, also when it has nothing in the period. */
  sections: WorkplaceStatement[];
  /** Empty when limited to one workplace, because a slip belongs to none. */
  taxSlips: TaxSlip[];
  taxTableDates: LocalDate[];
}

function hasActivity({ status, counted, unconfirmed }: MonthBalance): boolean {
  return status !== 'empty' || counted.shiftCount + unconfirmed.shiftCount > 0;
}

export function readStatement(context: DatabaseContext, filter: StatementFilter): Statement {
  const { database } = context;
  const year = filter.month.slice(0, 4);
  const fromMonth = filter.period === 'year' ? `${year}-01` : filter.month;
  const toMonth = filter.period === 'year' ? `${year}-12` : filter.month;
  const [fromDate, toDate] = [`${fromMonth}-01`, `${toMonth}-31`];

  const allBalances = listBalances(context, fromMonth, toMonth).filter(hasActivity);
  const shifts = listShifts(database, fromDate, toDate).filter(isCountedShift);
  const payments = listPaymentsForMonths(database, fromMonth, toMonth);
  const receipts = listPaymentsReceived(database, fromDate, toDate);
  const invoices = listInvoices(database, fromMonth, toMonth);

  function createSection(workplace: WorkplaceWithTerms): WorkplaceStatement {
    const isAtWorkplace = (row: { workplaceId: string }) => row.workplaceId === workplace.id;
    const balances = allBalances.filter((balance) => balance.workplace.id === workplace.id);
    return {
      workplace,
      balances,
      shifts: shifts.filter(isAtWorkplace),
      payments: payments.filter(isAtWorkplace),
      receipts: receipts.filter(isAtWorkplace),
      payslips: listPayslips(context, balances),
      invoices: invoices.filter(isAtWorkplace),
    };
  }

  const workplaces = listWorkplaces(database);
  const workplace = workplaces.find(({ id }) => id === filter.workplaceId);
  const sections = (workplace ? [workplace] : workplaces).map(createSection);
  const appliedTableDates = sections
    .flatMap((section) => section.payslips)
    .flatMap((payslip) => [payslip.socialTableDate, payslip.incomeTableDate]);

  return {
    filter,
    workplace,
    sections,
    taxSlips: workplace ? [] : listTaxSlips(database, fromMonth, toMonth),
    taxTableDates:
      appliedTableDates.length > 0
        ? [...new Set(appliedTableDates)].sort()
        : [readTaxTableDate(database, toDate)],
  };
}
