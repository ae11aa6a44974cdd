import { invoices, payments, taxSlips } from '~/database/schema';
import { upsertRows } from '~/database/upsertRows';
import { addMonthsToMonth, getMonthOfDate } from '~/domain/dates';
import type { MonthBalance } from '~/domain/ledger/monthBalance';
import { clampToZero, scaleCents, subtractCents, toCents, ZERO_CENTS } from '~/domain/money';
import type { DatabaseContext } from '~/services/databaseContext';
import { listAllBalances } from '~/services/ledger';
import { readEstimatedNetCents } from '~/services/tax/payslips';

const OVERDUE_CENTS = toCents(280_000);
const INVOICE_TAX_RATE_PCT = 6;

function isSelfEmployed(balance: MonthBalance): boolean {
  return balance.terms.employment === 'selfEmployed';
}

/** Settles every month that is due, except for part of the latest self-employed one. */
function insertPayments(context: DatabaseContext, balances: MonthBalance[]) {
  const { database, today } = context;
  const dueBalances = balances.filter((balance) => balance.dueDate < today);
  const overdueBalance = dueBalances.filter(isSelfEmployed).at(-1);

  const rows = dueBalances.map((balance) => {
    const netCents = readEstimatedNetCents(context, [balance]) ?? balance.expectedCents;
    const unpaidCents = balance === overdueBalance ? OVERDUE_CENTS : ZERO_CENTS;
    return {
      id: `${balance.workplace.id}-payment-${balance.month}`,
      workplaceId: balance.workplace.id,
      month: balance.month,
      amountCents: clampToZero(subtractCents(netCents, unpaidCents)),
      withheldCents: subtractCents(balance.expectedCents, netCents),
      writtenOffCents: ZERO_CENTS,
      receivedOn: balance.dueDate,
    };
  });
  upsertRows(database, payments, rows);
}

/** A month's work is invoiced on the 1st of the next month, and taxed a month after that. */
function insertInvoicesAndSlips({ database, today }: DatabaseContext, balances: MonthBalance[]) {
  const invoiceRows = balances
    .filter((balance) => isSelfEmployed(balance) && balance.month < getMonthOfDate(today))
    .map((balance, index) => ({
      id: `${balance.workplace.id}-invoice-${balance.month}`,
      workplaceId: balance.workplace.id,
      number: String(101 + index),
      issuedOn: `${addMonthsToMonth(balance.month, 1)}-01`,
      amountCents: balance.expectedCents,
      taxRatePct: INVOICE_TAX_RATE_PCT,
    }));
  upsertRows(database, invoices, invoiceRows);

  const slipRows = invoiceRows.map((invoice) => {
    const referenceMonth = getMonthOfDate(invoice.issuedOn);
    const dueDate = `${addMonthsToMonth(referenceMonth, 1)}-20`;
    return {
      id: `${invoice.id}-slip`,
      referenceMonth,
      amountCents: scaleCents(invoice.amountCents, INVOICE_TAX_RATE_PCT, 100),
      paidOn: dueDate <= today ? dueDate : null,
      description: 'DAS Simples Nacional',
    };
  });
  upsertRows(database, taxSlips, slipRows);
}

/** Derives payments, invoices and tax slips from the stored shifts and salaries. */
export function insertMoneyRecords(context: DatabaseContext): void {
  const balances = listAllBalances(context).filter((balance) => balance.expectedCents > 0);
  insertPayments(context, balances);
  insertInvoicesAndSlips(context, balances);
}
