import { type Html, html, type HtmlValue } from '~/documents/html';

/** Two blocks of single-line rows fill an A4 page. See the iOS rules in styles.ts. */
const BLOCK_ROW_COUNT = 17;
const DENSE_MIN_COLUMN_COUNT = 7;

export interface Column<Row> {
  title: string;
  /** Columns without a width share the rest. */
  widthPct?: number;
  isNumeric?: boolean;
  renderCell(row: Row): HtmlValue;
  /** A total row is added when any column has one. */
  total?: HtmlValue;
}

function getCellClass({ isNumeric }: { isNumeric?: boolean }) {
  return isNumeric ? 'number' : 'text';
}

export function renderTable<Row>(columns: Column<Row>[], rows: readonly Row[]): Html {
  const headerCells = columns.map((column) => {
    const width = column.widthPct ? `${column.widthPct}%` : 'auto';
    return html`<th class="${getCellClass(column)}" style="width: ${width}">${column.title}</th>`;
  });
  const renderCells = (getValue: (column: Column<Row>) => HtmlValue) =>
    columns.map((column) => html`<td class="${getCellClass(column)}">${getValue(column)}</td>`);

  // prettier-ignore
  const tableRows = rows.map((row) => html`<tr>${renderCells((column) => column.renderCell(row))}</tr>`);
  const totalRow =
    columns.some((column) => column.total !== undefined) &&
    html`<tr class="total">
      ${renderCells((column) => column.total)}
    </tr>`;

  const blocks = [];
  for (let start = 0; start < tableRows.length; start += BLOCK_ROW_COUNT) {
    const end = start + BLOCK_ROW_COUNT;
    blocks.push(
      html`<tbody>
        <tr class="block-header">
          ${headerCells}
        </tr>
        ${tableRows.slice(start, end)}${end >= tableRows.length && totalRow}
      </tbody>`
    );
  }
  const tableClass = columns.length >= DENSE_MIN_COLUMN_COUNT ? 'dense' : 'regular';
  return html`<table class="${tableClass}">
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    ${blocks}
  </table>`;
}

/** Renders nothing without rows. */
export function renderTitledTable<Row>(
  title: string,
  columns: Column<Row>[],
  rows: readonly Row[]
) {
  return (
    rows.length > 0 &&
    html`<h3>${title}</h3>
      ${renderTable(columns, rows)}`
  );
}
