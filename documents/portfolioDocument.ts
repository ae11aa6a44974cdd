import type { ProcedureEntry } from '~/database/queries/portfolio';
import { createColumnFactory } from '~/documents/columns';
import { html } from '~/documents/html';
import {
  type DocumentLocale,
  type DocumentMetadata,
  renderDocument,
  renderFigures,
} from '~/documents/layout';
import { renderTable } from '~/documents/table';
import { type ProcedureCount, sumQuantities, sumQuantitiesBy } from '~/domain/procedures/portfolio';
import type { Portfolio } from '~/services/documents/portfolio';
import { formatProcedureCategory } from '~/utils/formatProcedureCategory';

function createCountColumns<Row extends ProcedureCount>(
  rows: readonly Row[],
  locale: DocumentLocale
) {
  const factory = createColumnFactory(rows, locale);
  const formatQuantity = (group: readonly Row[]) => locale.formatNumber(sumQuantities(group));
  return { ...factory, quantityColumn: factory.createNumberColumn('quantity', formatQuantity, 11) };
}

function renderProcedureTotals(totals: ProcedureCount[], locale: DocumentLocale) {
  const { createLabelColumn, createTextColumn, quantityColumn } = createCountColumns(
    totals,
    locale
  );
  const columns = [
    createLabelColumn('procedure', (total) => total.name),
    createTextColumn('category', (total) => formatProcedureCategory(total.category, locale.t), 30),
    quantityColumn,
  ];
  return html`<h2>${locale.t('documents.portfolio.byProcedure')}</h2>
    ${renderTable(columns, totals)}`;
}

function renderWorkplaceTotals(totals: ProcedureEntry[], locale: DocumentLocale) {
  const { createLabelColumn, quantityColumn } = createCountColumns(totals, locale);
  const columns = [createLabelColumn('workplace', (total) => total.workplaceName), quantityColumn];
  return html`<h2>${locale.t('documents.portfolio.byWorkplace')}</h2>
    ${renderTable(columns, totals)}`;
}

function renderLog(entries: ProcedureEntry[], locale: DocumentLocale) {
  const { createLabelColumn, createTextColumn, quantityColumn } = createCountColumns(
    entries,
    locale
  );
  const columns = [
    createLabelColumn('date', (entry) => locale.formatNumericDate(entry.date), 12),
    createTextColumn('procedure', ({ name, notes }) => [
      name,
      notes && html`<small>${notes}</small>`,
    ]),
    createTextColumn('workplace', (entry) => entry.workplaceName, 30),
    quantityColumn,
  ];
  return html`<h2>${locale.t('documents.portfolio.log')}</h2>
    ${renderTable(columns, entries)}`;
}

function renderBody({ totals, entries }: Portfolio, locale: DocumentLocale) {
  const { t, formatNumber } = locale;
  if (entries.length === 0) return html`<p class="empty">${t('documents.portfolio.noResults')}</p>`;
  const workplaceTotals = sumQuantitiesBy(entries, (entry) => entry.workplaceId);
  const shiftCount = new Set(entries.map((entry) => entry.shiftId)).size;
  return [
    renderFigures([
      {
        label: t('documents.portfolio.procedures'),
        value: formatNumber(sumQuantities(totals)),
        isKey: true,
      },
      { label: t('documents.portfolio.types'), value: formatNumber(totals.length) },
      { label: t('documents.columns.shifts'), value: formatNumber(shiftCount) },
      { label: t('documents.portfolio.workplaces'), value: formatNumber(workplaceTotals.length) },
    ]),
    renderProcedureTotals(totals, locale),
    renderWorkplaceTotals(workplaceTotals, locale),
    renderLog(entries, locale),
    html`<div class="signatures">
      <p>${t('documents.portfolio.authorSignature')}</p>
      <p>${t('documents.portfolio.supervisorSignature')}</p>
    </div>`,
  ];
}

/** An open end of the filter's range is replaced by the date of the first or last entry. */
function formatScope({ filter, entries }: Portfolio, { t, formatNumericDate }: DocumentLocale) {
  const dates = [filter.fromDate ?? entries[0]?.date, filter.toDate ?? entries.at(-1)?.date];
  const search = filter.search.trim();
  return [
    [...new Set(dates)].flatMap((date) => (date ? formatNumericDate(date) : [])).join(' – '),
    filter.category !== null && formatProcedureCategory(filter.category, t),
    search && `“${search}”`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function renderPortfolio(
  portfolio: Portfolio,
  metadata: DocumentMetadata,
  locale: DocumentLocale
): string {
  return renderDocument(
    {
      ...metadata,
      title: locale.t('documents.portfolio.heading'),
      subtitle: formatScope(portfolio, locale),
      body: renderBody(portfolio, locale),
      footnotes: [locale.t('documents.portfolio.footnote')],
    },
    locale
  );
}
