import { createDocumentLocale } from '~/documents/layout';
import { renderPortfolio } from '~/documents/portfolioDocument';
import { NO_PORTFOLIO_FILTER } from '~/domain/procedures/portfolio';
import { readDocumentMetadata } from '~/services/documents/documentMetadata';
import { readPortfolio } from '~/services/documents/portfolio';
import { createTestContext } from '~/test/createTestStore';
import { insertProcedure, insertShift, insertWorkplace } from '~/test/factories';
import { readDocumentRows, readDocumentText } from '~/test/readDocument';

let context;
let octoberShift;

beforeEach(async () => {
  context = await createTestContext();
  const workplace = insertWorkplace(context, { name: 'UPA' });
  const juneShift = insertShift(context, workplace, '2026-06-30 07:00', '2026-06-30 19:00');
  octoberShift = insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00');
  insertProcedure(context, juneShift, { name: 'INTUBACAO  orotraqueal' });
  insertProcedure(context, octoberShift, { name: 'Intubação orotraqueal', quantity: 3 });
  insertProcedure(context, octoberShift, { name: 'Sutura', category: 'woundCare', quantity: 2 });
});

function renderHtml(filter = {}) {
  return renderPortfolio(
    readPortfolio(context.database, { ...NO_PORTFOLIO_FILTER, ...filter }),
    readDocumentMetadata(context),
    createDocumentLocale('en')
  );
}

test('totals ignore case and accents, and use the most frequent spelling', () => {
  expect(readDocumentRows(renderHtml()).slice(0, 4)).toEqual([
    'Intubação orotraqueal | Airway | 4',
    'Sutura | Wound care | 2',
    'Total |  | 6',
    'UPA | 6',
  ]);
});

test('the header gives the dates of the first and last entry', () => {
  expect(readDocumentText(renderHtml())).toContain('Procedure portfolio 30/06/2026 – 05/10/2026');
});

test.each([
  [{ toDate: '2026-06-30' }, 'Procedures 1 Types 1 Shifts 1'],
  [{ fromDate: '2026-10-05' }, 'Procedures 5 Types 2 Shifts 1'],
  [{ category: 'woundCare' }, 'Procedures 2 Types 1 Shifts 1'],
  [{ search: ' ORO intubaçao' }, 'Procedures 4 Types 1 Shifts 2'],
  [{ search: '%' }, 'No procedures match these filters'],
])('the filter %j gives "%s"', (filter, expectedText) => {
  expect(readDocumentText(renderHtml(filter))).toContain(expectedText);
});

test("the user's text prints as typed", () => {
  const text = '<b>A & B</b>';
  insertProcedure(context, octoberShift, { name: text, category: text, notes: text });

  const html = renderHtml({ search: text });

  expect(html).not.toContain('<b>');
  expect(readDocumentRows(html).at(-1)).toBe(`05/10/2026 | ${text} ${text} | UPA | 1`);
});

test('a long table keeps every row and has a header for each block', () => {
  for (let index = 0; index < 40; index++) insertProcedure(context, octoberShift);

  const logHtml = renderHtml().split('Chronological log')[1];

  expect(readDocumentRows(logHtml)).toHaveLength(44);
  expect(logHtml.match(/class="block-header"/g)).toHaveLength(3);
});
