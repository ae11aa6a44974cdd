import { fireEvent, screen } from '@testing-library/react-native';

import { updateProfile } from '~/database/queries/profile';
import { payItems } from '~/database/schema';
import { DAY_MS } from '~/domain/dates';
import { pressControl } from '~/test/controls';
import { insertWorkplace } from '~/test/factories';
import { insertPayItem, insertSalariedWorkplace } from '~/test/moneyFactories';
import { launchApp, renderApp } from '~/test/renderApp';

const PAYSLIP_PATH = '/money?segment=payslip';

const FAKE_TABLE = {
  version: 'fake',
  validFrom: '2026-09-01',
  socialBrackets: [
    { upTo: 2000, ratePct: 8 },
    { upTo: null, ratePct: 12 },
  ],
  socialCeiling: 7000,
  incomeBrackets: [
    { upTo: 3000, ratePct: 0, deduction: 0 },
    { upTo: null, ratePct: 20, deduction: 600 },
  ],
  dependentDeduction: 200,
};

const serveFakeTable = async (request) => {
  const body = { '/tax-tables/latest': FAKE_TABLE, '/tax-tables': [FAKE_TABLE] };
  const { pathname } = new URL(request.url);
  return pathname in body ? Response.json(body[pathname]) : new Response(null, { status: 503 });
};

const renderSalary = (path, terms, options) =>
  renderApp({ path, seed: (context) => insertSalariedWorkplace(context, terms), ...options });
const getRow = (name) => screen.getByRole('button', { name });

test('acceptance check 6: the payslip matches a hand calculation from the table', async () => {
  await renderApp({
    path: '/money',
    fetch: serveFakeTable,
    seed(context) {
      insertSalariedWorkplace(context, { rateCents: 1_000_000 });
      updateProfile(context.database, { dependents: 1 });
    },
  });
  await pressControl('Payslip', 'radio');
  // 2,000 × 8% + 5,000 × 12% = 760, and (10,000 − 760 − 200) × 20% − 600 = 1,208.
  expect(getRow(/Social security/)).toHaveTextContent(/− R\$ 760.00$/);
  expect(getRow(/Income tax/)).toHaveTextContent(/− R\$ 1,208.00$/);
  expect(screen.getAllByText('R$ 8,032.00')).toHaveLength(2);
});

test('acceptance check 7: offline, the cached table is used and its date is shown', async () => {
  const { adapters, unmount } = await renderSalary('/', {}, { fetch: serveFakeTable });
  unmount();
  adapters.network.setState({ isOnline: false });
  adapters.clock.advance(2 * DAY_MS);

  await launchApp(adapters, PAYSLIP_PATH);
  expect(screen.getByText('Table of 01/09/2026')).toBeOnTheScreen();
  expect(getRow(/Social security/)).toHaveTextContent(/− R\$ 760.00$/);
});

test('the social security line opens its brackets', async () => {
  await renderSalary(PAYSLIP_PATH);
  await pressControl(/Social security/);
  expect(await screen.findByText('R$ 4,354.27 to R$ 8,475.55')).toBeOnTheScreen();
  expect(screen.getByText('R$ 576.98')).toBeOnTheScreen();
});

test('the income tax line opens the discount and the reduction that make it zero', async () => {
  await renderSalary(PAYSLIP_PATH, { rateCents: 500_000 });
  await pressControl(/Income tax/);
  expect(await screen.findByText('− R$ 607.20')).toBeOnTheScreen();
  expect(screen.getByText('− R$ 312.89')).toBeOnTheScreen();
});

test('two jobs above the shared ceiling show the amount to reclaim', async () => {
  await renderApp({
    path: PAYSLIP_PATH,
    seed: (context) => [1, 2].map(() => insertSalariedWorkplace(context)),
  });
  expect(screen.getByText('R$ 988.09 of social security above the ceiling')).toBeOnTheScreen();
});

test.each([
  ['2027-01', 'No 2027 table yet'],
  ['2024-01', 'No table for this month'],
])('the payslip of %s says "%s"', async (month, message) => {
  await renderSalary(`${PAYSLIP_PATH}&month=${month}`, { validFromMonth: '2023-01' });
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('self-employed work has no payslip', async () => {
  await renderApp({ path: PAYSLIP_PATH, seed: (context) => insertWorkplace(context) });
  expect(screen.getByText('No job with a payslip')).toBeOnTheScreen();
});

describe('pay items', () => {
  const listItems = ({ database }) => database.select().from(payItems).all();

  async function openRecurringItem() {
    const app = await renderApp({
      path: PAYSLIP_PATH,
      seed: (context) =>
        insertPayItem(context, insertSalariedWorkplace(context), 'bonus', {
          name: 'Bonus',
          amountCents: 50_000,
          validFromMonth: '2026-03',
          validToMonth: null,
        }),
    });
    await pressControl(/Bonus/);
    return app;
  }

  test('the alimony preset adds a deduction that lowers the income tax', async () => {
    await renderSalary(PAYSLIP_PATH, { rateCents: 900_000 });
    await pressControl('Add pay item');
    await pressControl('Alimony', 'radio');
    fireEvent.changeText(screen.getByLabelText('Amount'), '1200');
    await pressControl('Save pay item');
    expect(getRow(/Alimony/)).toHaveTextContent(/− R\$ 1,200.00$/);
    expect(getRow(/Income tax/)).toHaveTextContent(/− R\$ 964.55$/);
  });

  test('changing a recurring item from this month leaves earlier months alone', async () => {
    const app = await openRecurringItem();
    fireEvent.changeText(screen.getByLabelText('Amount'), '700');
    await pressControl('Save pay item');
    await pressControl('From October 2026 on');
    expect(listItems(app)).toMatchObject([
      { amountCents: 50_000, validFromMonth: '2026-03', validToMonth: '2026-09' },
      { amountCents: 70_000, validFromMonth: '2026-10', validToMonth: null },
    ]);
  });

  test('stopping a recurring item can be undone', async () => {
    const app = await openRecurringItem();
    await pressControl('Delete pay item');
    await pressControl('From October 2026 on');
    expect(listItems(app)).toMatchObject([{ validToMonth: '2026-09' }]);
    await pressControl('Undo');
    expect(listItems(app)).toEqual([app.seeded]);
  });
});
