import { THEME_COLORS } from '~/constants/colors';
import { html } from '~/documents/html';

const { background, border, primary, primaryText, primaryTint, surface, text, textMuted } =
  THEME_COLORS.light;

/** The width of an A4 page in CSS pixels. The preview lays the document out at this width. */
export const PAGE_WIDTH_PX = 794;

export const DOCUMENT_STYLE = html`<style>
  @page {
    size: A4;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      color: ${textMuted};
      font:
        10px Roboto,
        sans-serif;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
  }
  body {
    background: ${background};
    color: ${text};
    font:
      12px/1.4 -apple-system,
      Roboto,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
  }
  @media screen {
    body {
      padding: 44px;
    }
  }

  header {
    display: flex;
    gap: 24px;
    justify-content: space-between;
    align-items: flex-end;
    padding-bottom: 14px;
    border-bottom: 2px solid ${primary};
  }
  header > div {
    flex: 1;
  }
  .brand {
    color: ${primaryText};
    font-weight: 700;
  }
  .subtitle {
    font-size: 15px;
  }
  .author {
    text-align: right;
  }
  .author strong {
    font-size: 14px;
  }
  h1 {
    font-size: 25px;
    line-height: 1.25;
  }
  h2 {
    margin-top: 28px;
    font-size: 16px;
  }
  h3 {
    margin-top: 16px;
    font-size: 12.5px;
  }
  h2,
  h3 {
    break-after: avoid;
  }
  .muted,
  small {
    color: ${textMuted};
  }
  small {
    display: block;
    font-size: 11px;
    font-weight: 400;
    white-space: pre-line;
  }
  .note {
    margin-top: 8px;
    color: ${textMuted};
    font-size: 11px;
  }
  .empty {
    margin-top: 28px;
    padding: 36px;
    border: 1px dashed ${border};
    border-radius: 8px;
    color: ${textMuted};
    text-align: center;
  }
  footer {
    margin-top: 28px;
    padding-top: 4px;
    border-top: 1px solid ${border};
    break-inside: avoid;
  }

  .section-header {
    margin-top: 28px;
    padding: 8px 12px;
    border-radius: 8px;
    background: ${surface};
    break-inside: avoid;
    break-after: avoid;
  }
  .section-header h2 {
    margin-top: 0;
  }

  .figures {
    flex-wrap: wrap;
    display: flex;
    gap: 8px;
    margin-top: 16px;
  }
  .figures > div {
    flex: 1 1 auto;
    padding: 10px 12px;
    border-radius: 8px;
    background: ${surface};
  }
  .figures > .key {
    background: ${primaryTint};
  }
  .figures strong {
    font-size: 15px;
  }
  .signatures {
    display: flex;
    gap: 48px;
    margin-top: 72px;
    break-inside: avoid;
  }
  .signatures > p {
    flex: 1;
    padding-top: 6px;
    border-top: 1px solid ${text};
    text-align: center;
  }

  table {
    width: 100%;
    margin-top: 4px;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4px 0 4px 8px;
    text-align: left;
    vertical-align: top;
    border-bottom: 1px solid ${border};
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  th {
    border-bottom-color: ${textMuted};
    color: ${textMuted};
    font-size: 11px;
    font-weight: 500;
    vertical-align: bottom;
  }
  .number {
    text-align: right;
  }
  .total {
    break-before: avoid;
    font-weight: 700;
  }
  .total td {
    border-bottom: 0;
  }
  .dense {
    font-size: 10.5px;
  }
  .dense th,
  .dense small {
    font-size: 10.5px;
  }
  .dense .number {
    padding-left: 2px;
  }
  .block-header {
    display: none;
  }

  /* iOS neither repeats a header nor keeps a row whole, but it keeps a small table on one page. */
  @supports (-webkit-touch-callout: none) {
    @media print {
      table {
        display: block;
      }
      thead {
        display: none;
      }
      tbody {
        display: table;
        width: 100%;
        table-layout: fixed;
        break-inside: avoid;
      }
      .block-header {
        display: table-row;
      }
    }
  }
</style>`;
