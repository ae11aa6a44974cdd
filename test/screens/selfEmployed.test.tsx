import { fireEvent, screen } from '@testing-library/react-native';

import { invoices, taxSlips } from '~/database/schema';
import { saveRecord } from '~/services/money/records';
import { pressControl } from '~/test/controls';
import { insertWorkplace } from '~/test/factories';
import { renderApp } from '~/test/renderApp';

function insertRecords(context) {
  insertWorkplace(context, { id: 'upa' });
  insertWorkplace(context, { id: 'vida', name: 'Clínica Vida', archived: true });
  const invoiceRows = [
    ['upa', '41', '2026-09-30', 900_000, 8],
    ['upa', '42', '2026-10-01', 1_000_025, 6],
    ['vida', '43', '2026-10-31', 200_000, 15.5],
  ];
  for (const [workplaceId, number, issuedOn, amountCents, taxRatePct] of invoiceRows) {
    saveRecord(context, invoices, { workplaceId, number, issuedOn, amountCents, taxRatePct });
  }
  const slip = { referenceMonth: '2026-10', description: 'DAS', paidOn: '2026-10-20' };
  saveRecord(context, taxSlips, { ...slip, amountCents: 60_002 });
  saveRecord(context, taxSlips, { ...slip, description: 'ISS', paidOn: null, amountCents: 31_000 });
}

const renderSegment = () => renderApp({ path: '/money?segment=selfEmployed', seed: insertRecords });

test("the tax on the month's invoices is compared with the slips paid", async () => {
  await renderSegment();
  expect(screen.getByText('R$ 910.02')).toBeOnTheScreen();
  expect(screen.getByText('R$ 310.00 to pay')).toBeOnTheScreen();
});

test("a new invoice suggests the chosen workplace's last tax rate", async () => {
  await renderSegment();
  await pressControl('Add invoice');
  expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('6');
  await pressControl('Clínica Vida', 'radio');
  expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('15.5');
});

test('a typed tax rate stays when the workplace changes', async () => {
  await renderSegment();
  await pressControl('Add invoice');
  fireEvent.changeText(screen.getByLabelText('Tax rate'), '11,2');
  await pressControl('Clínica Vida', 'radio');
  expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('11,2');
});

test("editing an archived workplace's invoice updates the estimate", async () => {
  await renderSegment();
  await pressControl(/No. 43/);
  fireEvent.changeText(screen.getByLabelText('Tax rate'), '0');
  await pressControl('Save invoice');
  expect(screen.getByText('Covered')).toBeOnTheScreen();
});

test('clearing the payment date makes a slip unpaid', async () => {
  await renderSegment();
  await pressControl(/DAS/);
  await pressControl('Clear: Paid on');
  await pressControl('Save tax slip');
  expect(screen.getByText('R$ 910.02 to pay')).toBeOnTheScreen();
});

test.each([
  ['invoice', /No. 42/],
  ['tax slip', /ISS/],
])('deleting the %s %s can be undone', async (kind, name) => {
  await renderSegment();
  await pressControl(name);
  await pressControl(`Delete ${kind}`);
  expect(screen.queryByRole('button', { name })).toBeNull();
  await pressControl('Undo');
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
