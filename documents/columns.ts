import { html } from '~/documents/html';
import type { DocumentLocale } from '~/documents/layout';
import type { Column } from '~/documents/table';
import { type MonthBalance, sumBalances } from '~/domain/ledger/monthBalance';
import { type Cents, sumCents } from '~/domain/money';
import type { en } from '~/locales/en';

type ColumnKey = keyof typeof en.documents.columns;

/** Builds the columns of a table of `rows`, with their totals when there are several rows. */
export function createColumnFactory<Row>(rows: readonly Row[], locale: DocumentLocale) {
  const hasTotals = rows.length > 1;

  function createTextColumn(
    key: ColumnKey,
    renderCell: Column<Row>['renderCell'],
    widthPct?: number
  ): Column<Row> {
    return { title: locale.t(`documents.columns.${key}`), renderCell, widthPct };
  }

  function createNumberColumn(
    key: ColumnKey,
    formatRows: (selectedRows: readonly Row[]) => string,
    widthPct: number
  ): Column<Row> {
    return {
      ...createTextColumn(key, (row) => formatRows([row]), widthPct),
      isNumeric: true,
      total: hasTotals ? formatRows(rows) : undefined,
    };
  }

  return {
    createTextColumn,
    createNumberColumn,
    /** The first column, which labels the total row. */
    createLabelColumn: (...parameters: Parameters<typeof createTextColumn>): Column<Row> => ({
      ...createTextColumn(...parameters),
      total: hasTotals ? locale.t('documents.total') : undefined,
    }),
    createAmountColumn: (key: ColumnKey, getAmount: (row: Row) => Cents, widthPct = 16) =>
      createNumberColumn(
        key,
        (selectedRows) => locale.formatAmount(sumCents(selectedRows.map(getAmount))),
        widthPct
      ),
  };
}

export function formatHours(minuteCount: number, { formatNumber }: DocumentLocale): string {
  return `${formatNumber(minuteCount / 60)}\u00a0h`;
}

export interface BalanceRow {
  label: ReturnType<Column<never>['renderCell']>;
  balances: MonthBalance[];
}

/** These amounts are rare, and columns of their own would leave no width for the label. */
function renderAdjustments(
  totals: ReturnType<typeof sumBalances>,
  { t, formatAmount }: DocumentLocale
) {
  return (['writtenOff', 'overpaid'] as const)
    .map((key) => ({ title: t(`documents.columns.${key}`), cents: totals[`${key}Cents`] }))
    .filter(({ cents }) => cents > 0)
    .map(({ title, cents }) => html`<small>${title}: ${formatAmount(cents)}</small>`);
}

/** Shifts, hours, expected, received, withheld and pending, for rows of workplaces or months. */
export function createBalanceColumns(
  labelKey: ColumnKey,
  rows: BalanceRow[],
  locale: DocumentLocale
): Column<BalanceRow>[] {
  const { createLabelColumn, createNumberColumn, createAmountColumn } = createColumnFactory(
    rows,
    locale
  );
  const sumRows = (selectedRows: readonly BalanceRow[]) =>
    sumBalances(selectedRows.flatMap((row) => row.balances));
  const amountKeys = ['expected', 'received', 'withheld', 'pending'] as const;
  const labelColumn = createLabelColumn(labelKey, (row) => [
    row.label,
    renderAdjustments(sumRows([row]), locale),
  ]);

  return [
    {
      ...labelColumn,
      total: labelColumn.total && [labelColumn.total, renderAdjustments(sumRows(rows), locale)],
    },
    createNumberColumn(
      'shifts',
      (group) => locale.formatNumber(sumRows(group).counted.shiftCount),
      7
    ),
    createNumberColumn(
      'hours',
      (group) => formatHours(sumRows(group).counted.countedMinutes, locale),
      8
    ),
    ...amountKeys.map((key) =>
      createAmountColumn(key, (row) => sumBalances(row.balances)[`${key}Cents`], 14)
    ),
  ];
}
