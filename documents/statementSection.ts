import { createBalanceColumns, createColumnFactory, formatHours } from '~/documents/columns';
import { html } from '~/documents/html';
import { type DocumentLocale, renderNote } from '~/documents/layout';
import { renderTitledTable } from '~/documents/table';
import { countDaysBetween } from '~/domain/dates';
import { type MonthBalance, sumBalances } from '~/domain/ledger/monthBalance';
import { type Cents, sumCents } from '~/domain/money';
import { priceShift } from '~/domain/shifts/pricing';
import type { Shift } from '~/domain/shifts/shift';
import { calculateInvoiceTax } from '~/domain/tax/selfEmployed';
import { toLocalDateTime } from '~/domain/timeZones';
import { formatCnpj } from '~/domain/workplaces/cnpj';
import type { WorkplaceStatement } from '~/services/documents/statement';
import { formatPriceReason } from '~/utils/formatPriceReason';

function formatDueDate({ dueDate, status }: MonthBalance, locale: DocumentLocale): string {
  const key = status === 'overdue' ? 'overdueSince' : 'dueOn';
  return locale.t(`documents.statement.${key}`, { date: locale.formatNumericDate(dueDate) });
}

function formatTimeRange({ start, end }: Shift, timeZone: string): string {
  const from = toLocalDateTime(start, timeZone);
  const to = toLocalDateTime(end ?? start, timeZone);
  const dayCount = countDaysBetween(from.date, to.date);
  return `${from.time} – ${to.time}${dayCount > 0 ? ` +${dayCount}` : ''}`;
}

function renderMonths({ balances }: WorkplaceStatement, locale: DocumentLocale) {
  const rows = balances.map((balance) => {
    const dueText =
      balance.pendingCents > 0 && html`<small>${formatDueDate(balance, locale)}</small>`;
    return { label: html`${locale.formatMonthName(balance.month)}${dueText}`, balances: [balance] };
  });
  const columns = createBalanceColumns('month', rows, locale);
  return renderTitledTable(locale.t('documents.statement.byMonth'), columns, rows);
}

function renderFixedPay({ balances }: WorkplaceStatement, locale: DocumentLocale) {
  const rows = balances.flatMap(({ month, salaryCents, payItems }) => {
    const salary = { name: locale.t('documents.statement.salary'), amountCents: salaryCents };
    const items: { name: string; amountCents: Cents }[] = [
      salary,
      ...payItems.filter((item) => item.kind === 'earning'),
    ];
    return items.filter((item) => item.amountCents > 0).map((item) => ({ ...item, month }));
  });
  const { createLabelColumn, createTextColumn, createAmountColumn } = createColumnFactory(
    rows,
    locale
  );
  const columns = [
    createLabelColumn('month', (row) => locale.formatMonthName(row.month), 14),
    createTextColumn('description', (row) => row.name),
    createAmountColumn('amount', (row) => row.amountCents),
  ];
  return renderTitledTable(locale.t('documents.statement.fixedPay'), columns, rows);
}

function renderShifts({ shifts, workplace }: WorkplaceStatement, locale: DocumentLocale) {
  const factory = createColumnFactory(shifts, locale);
  const formatTotalHours = (group: readonly Shift[]) =>
    formatHours(
      group.reduce((total, shift) => total + shift.countedMinutes, 0),
      locale
    );
  // A shift that the salary covers has no amount of its own.
  const formatTotalAmount = (group: readonly Shift[]) => {
    const amountCents = sumCents(group.map((shift) => shift.amountCents));
    return amountCents > 0 ? locale.formatAmount(amountCents) : '—';
  };
  const columns = [
    factory.createLabelColumn('date', (shift) => locale.formatNumericDate(shift.startDate), 14),
    factory.createTextColumn('time', (shift) => formatTimeRange(shift, workplace.timeZone), 17),
    factory.createTextColumn('description', (shift) =>
      formatPriceReason(priceShift(shift, workplace), locale.t, locale)
    ),
    factory.createNumberColumn('hours', formatTotalHours, 11),
    factory.createNumberColumn('amount', formatTotalAmount, 16),
  ];
  return renderTitledTable(locale.t('documents.columns.shifts'), columns, shifts);
}

function renderPayments({ payments }: WorkplaceStatement, locale: DocumentLocale) {
  const { createLabelColumn, createTextColumn, createAmountColumn } = createColumnFactory(
    payments,
    locale
  );
  const columns = [
    createLabelColumn('date', (payment) => locale.formatNumericDate(payment.receivedOn), 14),
    createTextColumn('referenceMonth', (payment) => locale.formatMonthTitle(payment.month)),
    createAmountColumn('writtenOff', (payment) => payment.writtenOffCents),
    createAmountColumn('withheld', (payment) => payment.withheldCents),
    createAmountColumn('received', (payment) => payment.amountCents),
  ];
  return renderTitledTable(locale.t('documents.statement.payments'), columns, payments);
}

function renderPayslips({ payslips }: WorkplaceStatement, locale: DocumentLocale) {
  const { createLabelColumn, createAmountColumn } = createColumnFactory(payslips, locale);
  const amountKeys = ['gross', 'socialSecurity', 'incomeTax', 'deductions', 'net'] as const;
  const columns = [
    createLabelColumn('month', (payslip) => locale.formatMonthName(payslip.balance.month)),
    ...amountKeys.map((key) => createAmountColumn(key, (payslip) => payslip[`${key}Cents`])),
  ];
  return renderTitledTable(locale.t('documents.statement.payslips'), columns, payslips);
}

function renderInvoices({ invoices }: WorkplaceStatement, locale: DocumentLocale) {
  const { createLabelColumn, createTextColumn, createAmountColumn } = createColumnFactory(
    invoices,
    locale
  );
  const rateColumn = createTextColumn('taxRate', (row) => locale.formatPercent(row.taxRatePct), 12);
  const columns = [
    createLabelColumn('date', (invoice) => locale.formatNumericDate(invoice.issuedOn), 14),
    createTextColumn('number', (invoice) => invoice.number),
    { ...rateColumn, isNumeric: true },
    createAmountColumn('estimatedTax', calculateInvoiceTax),
    createAmountColumn('amount', (invoice) => invoice.amountCents),
  ];
  return renderTitledTable(locale.t('documents.statement.invoices'), columns, invoices);
}

function renderUnconfirmedNote({ balances }: WorkplaceStatement, locale: DocumentLocale) {
  const { shiftCount: count, amountCents } = sumBalances(balances).unconfirmed;
  const amount = locale.formatAmount(amountCents);
  return count > 0 && renderNote(locale.t('documents.statement.unconfirmed', { count, amount }));
}

export function renderWorkplaceSection(
  section: WorkplaceStatement,
  period: 'month' | 'year',
  locale: DocumentLocale
) {
  const { workplace, balances } = section;
  const lastBalance = balances.at(-1);
  const pendingBalance = balances.find((balance) => balance.pendingCents > 0);
  const details = [
    workplace.cnpj && `CNPJ ${formatCnpj(workplace.cnpj)}`,
    lastBalance && locale.t(`workplaces.employments.${lastBalance.terms.employment}`),
    pendingBalance && period === 'month' && formatDueDate(pendingBalance, locale),
  ];
  const workRenderers = [renderFixedPay, renderShifts, renderUnconfirmedNote];
  const moneyRenderers = [renderPayslips, renderPayments, renderInvoices];
  // A year's shifts take several pages, so they follow the tables that an accountant needs.
  const renderers =
    period === 'year'
      ? [renderMonths, ...moneyRenderers, ...workRenderers]
      : [...workRenderers, ...moneyRenderers];
  return html`<div class="section-header">
      <h2>${workplace.name}</h2>
      <p class="muted">${details.filter(Boolean).join(' · ')}</p>
    </div>
    ${renderers.map((renderPart) => renderPart(section, locale))}`;
}
