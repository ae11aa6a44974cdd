import { updateProfile } from '~/database/queries/profile';
import { invoices, payItems, taxSlips } from '~/database/schema';
import { createDocumentLocale } from '~/documents/layout';
import { renderStatement } from '~/documents/statementDocument';
import { readDocumentMetadata } from '~/services/documents/documentMetadata';
import { readStatement } from '~/services/documents/statement';
import { createTestContext } from '~/test/createTestStore';
import { insertOneOfEach } from '~/test/exportFactories';
import { insertPayment, insertShift, insertWorkplace } from '~/test/factories';
import { readDocumentRows, readDocumentText } from '~/test/readDocument';

const SALARY_TERMS = { payType: 'monthly', rateCents: 1_200_000, employment: 'employee' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function renderHtml(filter = {}, language = 'en') {
  return renderStatement(
    readStatement(context, { period: 'month', month: '2026-10', workplaceId: null, ...filter }),
    readDocumentMetadata(context),
    createDocumentLocale(language)
  );
}

test('a month lists its summary, receipts, shifts, payments, invoices and slips', () => {
  insertOneOfEach(context);

  expect(readDocumentRows(renderHtml())).toEqual([
    'UPA Vila Mariana | 1 | 12 h | R$ 1,500.00 | R$ 1,000.00 | R$ 0.00 | R$ 500.00',
    'UPA Vila Mariana | R$ 1,000.00 | R$ 0.00 | R$ 1,000.00',
    expect.stringMatching(/^05\/10\/2026 \| 19:00 – 07:00 \+1 \| .+ \| 12 h \| R\$ 1,500.00$/),
    '21/10/2026 | October 2026 | R$ 0.00 | R$ 0.00 | R$ 1,000.00',
    '10/10/2026 | NF-41 | 6% | R$ 90.00 | R$ 1,500.00',
    'October 2026 | DAS | 20/10/2026 | R$ 90.00',
  ]);
});

test('the header names the author, and the footer the tax table and the disclaimer', () => {
  insertOneOfEach(context);

  const text = readDocumentText(renderHtml({}, 'pt-BR'));

  expect(text).toContain('Extrato mensal Outubro de 2026 Dra. Teste CRM 123456/SP');
  expect(text).toContain('Tabela de INSS e IRRF de 01/01/2026.');
  expect(text).toMatch(/contador\.$/);
});

test('an empty month shows zeros and says that it is empty', () => {
  insertOneOfEach(context);

  const text = readDocumentText(renderHtml({ month: '2026-03' }));

  expect(text).toContain('Pending R$ 0.00 No shifts or amounts in this period.');
});

test('a salary has a payslip', () => {
  insertWorkplace(context, { terms: SALARY_TERMS });

  expect(readDocumentRows(renderHtml())).toContain(
    'October | R$ 12,000.00 | R$ 988.09 | R$ 2,119.55 | R$ 0.00 | R$ 8,892.36'
  );
});

test('shifts that the salary covers total a dash', () => {
  const workplace = insertWorkplace(context, { terms: SALARY_TERMS });
  insertShift(context, workplace, '2026-10-02 07:00', '2026-10-02 19:00');
  insertShift(context, workplace, '2026-10-04 07:00', '2026-10-04 19:00');

  expect(readDocumentRows(renderHtml())).toContain('Total |  |  | 24 h | —');
});

test('one workplace leaves out the others and the tax slips', () => {
  insertOneOfEach(context);
  insertWorkplace(context, { name: 'Hospital São Lucas', terms: SALARY_TERMS });

  const text = readDocumentText(renderHtml({ workplaceId: 'upa' }));

  expect(text).toContain('October 2026 · UPA Vila Mariana');
  expect(text).not.toMatch(/São Lucas|12,000|DAS/);
});

test('a year has one row a month, and an overpayment hides no debt', () => {
  const workplace = insertWorkplace(context);
  insertShift(context, workplace, '2026-07-05 07:00', '2026-07-05 19:00');
  insertShift(context, workplace, '2026-08-05 07:00', '2026-08-05 19:00');
  insertPayment(context, workplace, { month: '2026-08', amountCents: 170_000 });

  expect(readDocumentRows(renderHtml({ period: 'year' })).slice(2, 5)).toEqual([
    'July Overdue: due 05/08/2026 | 1 | 12 h | R$ 1,500.00 | R$ 0.00 | R$ 0.00 | R$ 1,500.00',
    'August Overpaid: R$ 200.00 | 1 | 12 h | R$ 1,500.00 | R$ 1,700.00 | R$ 0.00 | R$ 0.00',
    'Total Overpaid: R$ 200.00 | 2 | 24 h | R$ 3,000.00 | R$ 1,700.00 | R$ 0.00 | R$ 1,500.00',
  ]);
});

test('written-off and overpaid amounts follow the name and add no column', () => {
  const workplace = insertWorkplace(context);
  insertShift(context, workplace, '2026-07-05 07:00', '2026-07-05 19:00');
  insertPayment(context, workplace, {
    month: '2026-07',
    amountCents: 140_000,
    writtenOffCents: 10_000,
  });
  insertPayment(context, workplace, { month: '2026-08', amountCents: 20_000 });

  expect(readDocumentRows(renderHtml({ period: 'year' }))[0]).toBe(
    'UPA Vila Mariana Written off: R$ 100.00 Overpaid: R$ 200.00 | 1 | 12 h | R$ 1,500.00 | R$ 1,600.00 | R$ 0.00 | R$ 0.00'
  );
});

test("December's pay received in January is among the new year's receipts", () => {
  const payment = { month: '2025-12', receivedOn: '2026-01-05', withheldCents: 20_000 };
  insertPayment(context, insertWorkplace(context), { ...payment, amountCents: 130_000 });

  expect(readDocumentRows(renderHtml({ period: 'year' }))).toEqual([
    'UPA Vila Mariana | R$ 1,500.00 | R$ 200.00 | R$ 1,300.00',
  ]);
});

test('planned, transferred and unconfirmed shifts are not billed', () => {
  const workplace = insertWorkplace(context);
  insertShift(context, workplace, '2026-10-28 07:00', '2026-10-28 19:00', { status: 'planned' });
  insertShift(context, workplace, '2026-10-02 07:00', '2026-10-02 19:00', { transferredTo: 'A' });
  insertShift(context, workplace, '2026-10-03 07:00', '2026-10-03 08:00', {
    needsConfirmation: true,
  });

  const html = renderHtml();

  expect(readDocumentRows(html)).toEqual([
    'UPA Vila Mariana | 0 | 0 h | R$ 0.00 | R$ 0.00 | R$ 0.00 | R$ 0.00',
  ]);
  expect(readDocumentText(html)).toContain('1 shift awaiting confirmation (R$ 1,500.00)');
});

test("the user's text prints as typed in every field", () => {
  const { database } = context;
  const name = '<b>A & B</b>';
  insertOneOfEach(context, { name });
  updateProfile(database, { name, crm: name });
  database.update(invoices).set({ number: name }).run();
  database.update(taxSlips).set({ description: name }).run();
  database.update(payItems).set({ name, kind: 'earning', validToMonth: '2026-10' }).run();

  const html = renderHtml();

  expect(html + renderHtml({ workplaceId: 'upa' })).not.toContain('<b>');
  expect(readDocumentText(html).split(name)).toHaveLength(9);
});
