import { fireEvent, screen } from '@testing-library/react-native';

import { invoices, payItems, payments, taxSlips } from '~/database/schema';
import { pressControl } from '~/test/controls';
import { AMOUNT_FORMS, insertSalariedWorkplace } from '~/test/moneyFactories';
import { flushUpdates, renderApp } from '~/test/renderApp';

async function chooseWithheld() {
  fireEvent.changeText(screen.getByLabelText('Amount received'), '100');
  await pressControl(/Withheld/, 'radio');
}

const fillTaxRate = () => pressControl(/Simples III/, 'radio');
const fillName = () => pressControl('Night premium', 'radio');

describe.each([
  ['/payments/new', 'Amount received', payments, 'amountCents', flushUpdates],
  ['/payments/new', 'Amount withheld', payments, 'withheldCents', chooseWithheld],
  ['/pay-items/new', 'Amount', payItems, 'amountCents', fillName],
  ['/invoices/new', 'Amount', invoices, 'amountCents', fillTaxRate],
  ['/tax-slips/new', 'Amount', taxSlips, 'amountCents', flushUpdates],
])('%s, field "%s"', (path, label, table, column, fillOtherFields) => {
  test.each(AMOUNT_FORMS)('stores "%s" as %i centavos', async (text, expectedCents) => {
    const { database } = await renderApp({
      path,
      seed: (context) => insertSalariedWorkplace(context),
    });
    await fillOtherFields();
    fireEvent.changeText(screen.getByLabelText(label), text);
    await pressControl(/^Save/);
    expect(database.select().from(table).all()).toMatchObject([{ [column]: expectedCents }]);
  });
});
