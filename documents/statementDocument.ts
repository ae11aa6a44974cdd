import { createBalanceColumns, createColumnFactory, formatHours } from '~/documents/columns';
import { html } from '~/documents/html';
import {
  type DocumentLocale,
  type DocumentMetadata,
  renderDocument,
  renderFigures,
  renderNote,
} from '~/documents/layout';
import { renderWorkplaceSection } from '~/documents/statementSection';
import { renderTable } from '~/documents/table';
import { sumBalances } from '~/domain/ledger/monthBalance';
import { sumCents } from '~/domain/money';
import { sumSelfEmployed } from '~/domain/tax/selfEmployed';
import type { Statement } from '~/services/documents/statement';

function renderTotals({ sections }: Statement, locale: DocumentLocale) {
  const { t, formatAmount } = locale;
  const totals = sumBalances(sections.flatMap((section) => section.balances));
  return renderFigures([
    { label: t('documents.columns.shifts'), value: locale.formatNumber(totals.counted.shiftCount) },
    {
      label: t('documents.columns.hours'),
      value: formatHours(totals.counted.countedMinutes, locale),
    },
    { label: t('documents.columns.expected'), value: formatAmount(totals.expectedCents) },
    { label: t('documents.columns.received'), value: formatAmount(totals.receivedCents) },
    { label: t('documents.columns.withheld'), value: formatAmount(totals.withheldCents) },
    {
      label: t('documents.columns.pending'),
      value: formatAmount(totals.pendingCents),
      isKey: true,
    },
  ]);
}

function renderSummary({ sections }: Statement, locale: DocumentLocale) {
  const rows = sections
    .filter((section) => section.balances.length > 0)
    .map(({ workplace, balances }) => ({ label: workplace.name, balances }));
  if (rows.length === 0) return null;
  return html`<h2>${locale.t('documents.statement.summary')}</h2>
    ${renderTable(createBalanceColumns('workplace', rows, locale), rows)}
    ${renderNote(locale.t('documents.statement.summaryNote'))}`;
}

function renderReceipts({ sections }: Statement, locale: DocumentLocale) {
  const rows = sections.filter((section) => section.receipts.length > 0);
  if (rows.length === 0) return null;
  const { createLabelColumn, createAmountColumn } = createColumnFactory(rows, locale);
  const columns = [
    createLabelColumn('workplace', (row) => row.workplace.name),
    createAmountColumn('gross', ({ receipts }) =>
      sumCents(receipts.flatMap((payment) => [payment.amountCents, payment.withheldCents]))
    ),
    createAmountColumn('withheld', ({ receipts }) =>
      sumCents(receipts.map((payment) => payment.withheldCents))
    ),
    createAmountColumn('received', ({ receipts }) =>
      sumCents(receipts.map((payment) => payment.amountCents))
    ),
  ];
  return html`<h2>${locale.t('documents.statement.receipts')}</h2>
    ${renderTable(columns, rows)} ${renderNote(locale.t('documents.statement.receiptsNote'))}`;
}

function renderTaxSlips({ sections, taxSlips }: Statement, locale: DocumentLocale) {
  if (taxSlips.length === 0) return null;
  const { t, formatAmount } = locale;
  const { createLabelColumn, createTextColumn, createAmountColumn } = createColumnFactory(
    taxSlips,
    locale
  );
  const columns = [
    createLabelColumn('referenceMonth', (slip) => locale.formatMonthTitle(slip.referenceMonth), 22),
    createTextColumn('description', (slip) => slip.description),
    createTextColumn(
      'paidOn',
      ({ paidOn }) => (paidOn ? locale.formatNumericDate(paidOn) : t('documents.statement.unpaid')),
      14
    ),
    createAmountColumn('amount', (slip) => slip.amountCents),
  ];
  const totals = sumSelfEmployed(
    sections.flatMap((section) => section.invoices),
    taxSlips
  );
  const note = t('documents.statement.taxSlipsNote', {
    estimated: formatAmount(totals.estimatedTaxCents),
    paid: formatAmount(totals.slipsPaidCents),
  });
  return html`<h2>${t('documents.statement.taxSlips')}</h2>
    ${renderTable(columns, taxSlips)} ${renderNote(note)}`;
}

function listFootnotes({ sections, taxTableDates }: Statement, locale: DocumentLocale): string[] {
  const { t } = locale;
  const dates = taxTableDates.map(locale.formatNumericDate).join(', ');
  const isTableOutdated = sections.some(({ payslips }) =>
    payslips.some((payslip) => payslip.isTableOutdated)
  );
  return [
    t('documents.statement.taxTables', { count: taxTableDates.length, dates }),
    ...(isTableOutdated ? [t('documents.statement.outdatedTable')] : []),
    t('common.estimateDisclaimer'),
  ];
}

export function renderStatement(
  statement: Statement,
  metadata: DocumentMetadata,
  locale: DocumentLocale
): string {
  const { period, month } = statement.filter;
  const periodText = period === 'year' ? month.slice(0, 4) : locale.formatMonthTitle(month);
  const content = [
    renderSummary(statement, locale),
    renderReceipts(statement, locale),
    ...statement.sections
      .filter(({ balances, invoices }) => balances.length + invoices.length > 0)
      .map((section) => renderWorkplaceSection(section, period, locale)),
    renderTaxSlips(statement, locale),
  ].filter(Boolean);
  const emptyMessage = html`<p class="empty">${locale.t('documents.statement.empty')}</p>`;

  return renderDocument(
    {
      ...metadata,
      title: locale.t(`documents.statement.heading.${period}`),
      subtitle: [periodText, statement.workplace?.name].filter(Boolean).join(' · '),
      body: [renderTotals(statement, locale), content.length > 0 ? content : emptyMessage],
      footnotes: listFootnotes(statement, locale),
    },
    locale
  );
}
