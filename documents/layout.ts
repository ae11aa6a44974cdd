import { type Html, html, type HtmlValue } from '~/documents/html';
import { DOCUMENT_STYLE, PAGE_WIDTH_PX } from '~/documents/styles';
import type { LocalDate } from '~/domain/dates';
import { getTranslator, type Language, type Translator } from '~/locales/i18n';
import { createFormatter, type Formatter } from '~/utils/format';

export interface DocumentLocale extends Formatter {
  language: Language;
  t: Translator;
}

export function createDocumentLocale(language: Language): DocumentLocale {
  return { ...createFormatter(language), language, t: getTranslator(language) };
}

export interface DocumentMetadata {
  /** Either field can be empty. */
  author: { name: string; crm: string };
  issuedOn: LocalDate;
}

interface DocumentParts extends DocumentMetadata {
  title: string;
  subtitle: string;
  body: HtmlValue;
  footnotes: string[];
}

export function renderFigures(figures: { label: string; value: string; isKey?: boolean }[]): Html {
  const tiles = figures.map(
    ({ label, value, isKey }) =>
      html`<div class="${isKey ? 'key' : 'figure'}">
        <small>${label}</small><strong>${value}</strong>
      </div>`
  );
  return html`<div class="figures">${tiles}</div>`;
}

export function renderNote(text: string): Html {
  return html`<p class="note">${text}</p>`;
}

export function renderDocument(parts: DocumentParts, locale: DocumentLocale): string {
  const { title, subtitle, author, issuedOn, body, footnotes } = parts;
  const crm = /^\d/.test(author.crm) ? `CRM ${author.crm}` : author.crm;
  const issueText = locale.t('documents.issuedOn', { date: locale.formatLongDate(issuedOn) });
  return html`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAGE_WIDTH_PX}" />
        <title>${title} · ${subtitle}</title>
        ${DOCUMENT_STYLE}
      </head>
      <body>
        <header>
          <div>
            <p class="brand">Rendeu</p>
            <h1>${title}</h1>
            <p class="subtitle">${subtitle}</p>
          </div>
          <div class="author">
            <strong>${author.name}</strong>
            <p>${crm}</p>
            <p class="muted">${issueText}</p>
          </div>
        </header>
        <main>${body}</main>
        <footer>${footnotes.map(renderNote)}</footer>
      </body>
    </html>`.markup;
}
