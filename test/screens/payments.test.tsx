import { screen } from '@testing-library/react-native';

import { confirmPicker, pressControl, typeText } from '~/test/controls';
import { insertPayment, insertWorkplace } from '~/test/factories';
import { insertDayShifts, insertSalariedWorkplace } from '~/test/moneyFactories';
import { renderApp } from '~/test/renderApp';
import { listAllPayments } from '~/test/storedRecords';

const FOUR_DATES = ['2026-10-01', '2026-10-05', '2026-10-08', '2026-10-13'];

function insertFourShifts(context) {
  const workplace = insertWorkplace(context, { id: 'upa' });
  FOUR_DATES.forEach((date) => insertDayShifts(context, workplace, [date], { id: date }));
  return workplace;
}

describe('new payment', () => {
  test('acceptance check 5: four shifts and a payment of R$ 3,000 leave R$ 3,000 pending', async () => {
    await renderApp({ path: '/money', seed: insertFourShifts });
    await pressControl('Add payment');
    await typeText('Amount received', '3000');
    await pressControl('Save payment');
    expect(screen.getByRole('button', { name: /Pending this month/ })).toHaveTextContent(
      /R\$ 3,000.00ExpectedR\$ 6,000ReceivedR\$ 3,000$/
    );
  });

  test('"received in full" records the edited net and withholds the rest', async () => {
    const app = await renderApp({
      path: '/payments/new',
      seed: (context) => insertSalariedWorkplace(context),
    });
    await pressControl(/Received in full/);
    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('8,892.36');
    await typeText('Amount received', '8.892,38');
    await pressControl('Save payment');
    expect(listAllPayments(app)).toMatchObject([{ amountCents: 889_238, withheldCents: 310_762 }]);
  });

  test.each([
    ['Withheld', { withheldCents: 100_000, writtenOffCents: 0 }],
    ['Written off', { withheldCents: 0, writtenOffCents: 100_000 }],
  ])('the rest of a short payment can be "%s"', async (answer, expected) => {
    const app = await renderApp({ path: '/payments/new', seed: insertFourShifts });
    await typeText('Amount received', '5000');
    expect(screen.getByRole('radio', { name: /Still owed/ })).toBeChecked();
    await pressControl(new RegExp(answer), 'radio');
    await pressControl('Save payment');
    expect(listAllPayments(app)).toMatchObject([{ amountCents: 500_000, ...expected }]);
  });

  test('choosing another workplace asks about the remainder again', async () => {
    await renderApp({
      path: '/payments/new?workplaceId=upa',
      seed: (context) => [insertFourShifts(context), insertSalariedWorkplace(context)],
    });
    await pressControl(/Received in full/);
    await pressControl('Hospital São Lucas', 'radio');
    expect(screen.getByRole('radio', { name: /Still owed/ })).toBeChecked();
  });

  test('one deposit pays several months', async () => {
    const app = await renderApp({
      path: '/payments/new',
      seed: (context) => insertDayShifts(context, insertFourShifts(context), ['2026-08-05']),
    });
    await pressControl(/Aug 2026/, 'checkbox');
    await typeText('Amount received', '4.000');
    await pressControl('Save payment');
    expect(listAllPayments(app)).toMatchObject([
      { month: '2026-08', amountCents: 150_000 },
      { month: '2026-10', amountCents: 250_000 },
    ]);
  });

  test.each([
    ['', 'Enter the amount.'],
    ['1.50.0', 'Enter an amount such as 1,500 or 1,500.00.'],
    ['0', 'The amount must be greater than zero.'],
    ['10000000,01', 'The maximum amount is R$ 10,000,000.'],
  ])('the amount "%s" is refused with "%s"', async (text, message) => {
    const app = await renderApp({ path: '/payments/new', seed: insertFourShifts });
    await typeText('Amount received', text);
    await pressControl('Save payment');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listAllPayments(app)).toEqual([]);
  });

  test('a failed save is shown and keeps what was typed', async () => {
    const { adapters } = await renderApp({ path: '/payments/new', seed: insertFourShifts });
    await typeText('Amount received', '3000');
    adapters.databases.onStatement((sql) => {
      if (sql.startsWith('insert')) throw new Error('injected failure');
    });
    await pressControl('Save payment');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('3000');
  });
});

describe('stored payment', () => {
  async function openPayment(amounts) {
    const app = await renderApp({
      path: '/balance?workplaceId=upa&month=2026-10',
      seed: (context) => insertPayment(context, insertFourShifts(context), amounts),
    });
    await pressControl(/21 Oct 2026/);
    return app;
  }

  test('correcting a payment that settled its month keeps the month settled', async () => {
    const app = await openPayment({ amountCents: 560_000, withheldCents: 40_000 });
    await typeText('Amount received', '5500');
    await pressControl('Save payment');
    expect(listAllPayments(app)).toMatchObject([{ amountCents: 550_000, withheldCents: 50_000 }]);
  });

  test('correcting a partial payment does not absorb the remaining debt', async () => {
    const app = await openPayment({ amountCents: 140_000, withheldCents: 10_000 });
    await typeText('Amount received', '1390');
    await pressControl('Save payment');
    expect(listAllPayments(app)).toMatchObject([{ amountCents: 139_000, withheldCents: 10_000 }]);
  });

  test('changing only the date keeps every amount', async () => {
    const amounts = { amountCents: 140_000, withheldCents: 10_000, writtenOffCents: 5_000 };
    const app = await openPayment(amounts);
    await pressControl(/Received on/);
    await confirmPicker('2026-10-15');
    await pressControl('Save payment');
    expect(listAllPayments(app)).toMatchObject([{ ...amounts, receivedOn: '2026-10-15' }]);
  });

  test('deleting it can be undone', async () => {
    const app = await openPayment({ amountCents: 300_000 });
    await pressControl('Delete payment');
    expect(listAllPayments(app)).toEqual([]);
    await pressControl('Undo');
    expect(listAllPayments(app)).toMatchObject([app.seeded]);
  });
});

describe('mark paid', () => {
  test('marking creates a payment and unmarking removes it', async () => {
    const app = await renderApp({ path: '/shifts/2026-10-05', seed: insertFourShifts });
    await pressControl('Mark paid');
    expect(screen.getByText('R$ 1,500.00 on 21 Oct')).toBeOnTheScreen();
    await pressControl('Unmark');
    expect(listAllPayments(app)).toEqual([]);
  });

  test.each([
    [/^Yes, by the R\$ 3,000.00/, [150_000, 150_000]],
    [/^No, add another R\$ 1,500.00/, [300_000, 150_000]],
  ])('with an unlinked payment, the answer %s leaves %j', async (answer, expectedAmounts) => {
    const app = await renderApp({
      path: '/shifts/2026-10-05',
      seed: (context) =>
        insertPayment(context, insertFourShifts(context), { amountCents: 300_000 }),
    });
    await pressControl('Mark paid');
    await pressControl(answer);
    expect(listAllPayments(app).map((payment) => payment.amountCents)).toEqual(expectedAmounts);
  });

  test("a salaried workload shift opens its month's payment form", async () => {
    const app = await renderApp({
      path: '/shifts/workload',
      seed(context) {
        const workplace = insertSalariedWorkplace(context, {}, { id: 'hsl' });
        insertDayShifts(context, workplace, ['2026-10-05'], { id: 'workload' });
      },
    });
    await pressControl('Mark paid');
    expect(app.getPathname()).toBe('/payments/new');
    expect(app.getSearchParams()).toMatchObject({ workplaceId: 'hsl', month: '2026-10' });
  });
});
