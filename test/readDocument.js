function readText(markup) {
  return markup
    .replace(/<[^>]+>/g, ' ')
    .replace(/&#(\d+);/g, (entity, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the visible text of a document's body, with whitespace collapsed. */
export function readDocumentText(html) {
  return readText(html.slice(html.indexOf('<body>')));
}

/** Returns each data row of a document's tables as `cell | cell`. */
export function readDocumentRows(html) {
  return html
    .split('</tr>')
    .map((row) => [...row.matchAll(/<td[^>]*>(.*?)<\/td>/gs)].map(([, cell]) => readText(cell)))
    .filter((cells) => cells.length > 0)
    .map((cells) => cells.join(' | '));
}
