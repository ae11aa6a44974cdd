import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressControl } from '~/test/controls';
import { insertPayment, insertWorkplace } from '~/test/factories';
import { insertDayShifts, insertPayItem, insertSalariedWorkplace } from '~/test/moneyFactories';
import { renderApp } from '~/test/renderApp';

function insertWorkedShifts(context, dates, overrides) {
  const workplace = insertWorkplace(context, { id: 'upa', ...overrides });
  insertDayShifts(context, workplace, dates);
  return workplace;
}

const getRow = (name) => screen.getByRole('button', { name });

describe('Expected × Received', () => {
  test('without a workplace the tab offers to add one', async () => {
    const app = await renderApp({ path: '/money' });
    await pressControl(/workplace/);
    expect(app.getPathname()).toBe('/workplaces/new');
  });

  test('a salaried row shows the estimated net beside the gross', async () => {
    await renderApp({ path: '/money', seed: (context) => insertSalariedWorkplace(context) });
    expect(getRow(/Hospital São Lucas/)).toHaveTextContent(/Net ≈ R\$ 8,892.36R\$ 12,000.00/);
  });

  test('a salary shows zeros before the job began', async () => {
    await renderApp({ path: '/money', seed: (context) => insertSalariedWorkplace(context) });
    await pressControl('Previous month');
    expect(getRow(/Hospital São Lucas/)).toHaveTextContent(/R\$ 0.00R\$ 0 of R\$ 0$/);
  });

  test('a July raise leaves June unchanged', async () => {
    const terms = [
      { validFromMonth: '2026-01' },
      { validFromMonth: '2026-07', rateCents: 180_000 },
    ];
    await renderApp({
      path: '/money?month=2026-06',
      seed: (context) => insertWorkedShifts(context, ['2026-06-30', '2026-07-01'], { terms }),
    });
    expect(getRow(/UPA Vila Mariana/)).toHaveTextContent(/of R\$ 1,500/);
    await pressControl('Next month');
    expect(getRow(/UPA Vila Mariana/)).toHaveTextContent(/of R\$ 1,800/);
  });

  test('pay day 31 falls on 28 February 2027', async () => {
    await renderApp({
      path: '/money',
      now: '2027-01-20T15:00:00Z',
      seed: (context) => insertWorkedShifts(context, ['2027-01-10'], { terms: { payDay: 31 } }),
    });
    expect(screen.getByText('Due 28 Feb')).toBeOnTheScreen();
  });

  test("October's work on two-month terms still shows on Home in December", async () => {
    const terms = { paymentDelayMonths: 2, payDay: 20 };
    await renderApp({
      now: '2026-12-10T15:00:00Z',
      seed: (context) => insertWorkedShifts(context, ['2026-10-10'], { terms }),
    });
    expect(getRow(/20 Dec/)).toHaveTextContent(/R\$ 1,500.00/);
  });

  test('an overpayment is shown as such and hides no other debt', async () => {
    await renderApp({
      path: '/money',
      seed(context) {
        insertSalariedWorkplace(context);
        const workplace = insertWorkedShifts(context, ['2026-10-05']);
        insertPayment(context, workplace, { amountCents: 200_000 });
      },
    });
    expect(screen.getByText('R$ 500 overpaid')).toBeOnTheScreen();
    expect(getRow(/Pending this month/)).toHaveTextContent(/month.?R\$ 12,000.00/u);
  });

  test('planned and unconfirmed shifts are listed apart from the expected amount', async () => {
    await renderApp({
      path: '/money',
      seed(context) {
        const workplace = insertWorkedShifts(context, ['2026-10-05']);
        insertDayShifts(context, workplace, ['2026-10-25', '2026-10-26'], { status: 'planned' });
        insertDayShifts(context, workplace, ['2026-10-06'], { needsConfirmation: true });
      },
    });
    expect(getRow(/Pending this month/)).toHaveTextContent(/ExpectedR\$ 1,500/);
    expect(getRow(/Not yet worked/)).toHaveTextContent(/R\$ 3,000.00/);
    expect(screen.getByText('R$ 1,500 in 1 shift to confirm')).toBeOnTheScreen();
  });

  test('a future month leads with its forecast', async () => {
    await renderApp({
      path: '/money?month=2026-12',
      seed: (context) => insertSalariedWorkplace(context),
    });
    expect(getRow(/A forecast/)).toHaveTextContent(/R\$ 12,000.00/);
    expect(getRow(/Hospital São Lucas/)).toHaveTextContent(/R\$ 12,000.00Not yet worked/);
  });

  test('a settled row shows the amount received', async () => {
    await renderApp({
      path: '/money',
      seed(context) {
        const workplace = insertWorkedShifts(context, ['2026-10-05']);
        insertPayment(context, workplace, { amountCents: 150_000 });
      },
    });
    expect(getRow(/UPA Vila Mariana/)).toHaveTextContent(/1 shiftR\$ 1,500.00.*Settled/);
  });

  test('the chart reads as text', async () => {
    await renderApp({
      path: '/money',
      seed: (context) => insertWorkedShifts(context, ['2025-11-05']),
    });
    const name = /^November 2025: expected R\$ 1,500, received R\$ 0, pending R\$ 1,500\./;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('a row opens the salary, items and shifts behind its amount', async () => {
    await renderApp({
      path: '/money',
      seed(context) {
        const workplace = insertSalariedWorkplace(context);
        insertPayItem(context, workplace, 'bonus', { name: 'Bonus', amountCents: 50_000 });
        insertDayShifts(context, workplace, ['2026-10-05'], { kind: 'extra' });
      },
    });
    await pressControl(/Hospital São Lucas/);
    expect(screen.getByText('R$ 12,000.00')).toBeOnTheScreen();
    expect(getRow(/Bonus/)).toHaveTextContent(/R\$ 500.00/);
    expect(getRow(/Mon, 5 Oct · 07:00/)).toHaveTextContent(/R\$ 1,200.00/);
  });

  test('a malformed month parameter shows the current month', async () => {
    await renderApp({ path: '/money?month=2026-13', seed: (context) => insertWorkplace(context) });
    expect(screen.getByText('October 2026')).toBeOnTheScreen();
  });

  test('a repeated link to a month replaces the month that the user selected', async () => {
    await renderApp({ path: '/money?month=2026-08', seed: (context) => insertWorkplace(context) });
    await pressControl('Previous month');
    expect(screen.getByText('July 2026')).toBeOnTheScreen();

    act(() => router.navigate('/money?month=2026-08'));

    expect(screen.getByText('August 2026')).toBeOnTheScreen();
  });

  test('the history chart ends with the selected month', async () => {
    await renderApp({
      path: '/money',
      seed: (context) => insertWorkedShifts(context, ['2026-09-10']),
    });
    await pressControl('Previous month');
    expect(screen.getByRole('img', { name: /^October 2025.*September 2026\D/ })).toBeOnTheScreen();
  });

  test("Statement PDF opens the selected month's statement", async () => {
    const app = await renderApp({
      path: '/money?month=2026-08',
      seed: (context) => insertWorkplace(context),
    });
    await pressControl('Statement PDF');
    expect(app.getPathnameWithParams()).toBe('/statement?month=2026-08');
  });
});

describe('Owed', () => {
  test('months are ordered by due date, overdue first', async () => {
    await renderApp({
      path: '/owed',
      seed: (context) => insertWorkedShifts(context, ['2026-10-05', '2026-08-05', '2026-09-05']),
    });
    const statuses = screen.getAllByText(/days overdue|^Due /).map((text) => text.props.children);
    expect(statuses).toEqual(['46 days overdue', '16 days overdue', 'Due 5 Nov']);
    expect(screen.getByText('R$ 3,000 overdue')).toBeOnTheScreen();
  });

  test('with everything paid it says that nothing is owed', async () => {
    await renderApp({ path: '/owed', seed: (context) => insertWorkplace(context) });
    expect(screen.getByText('Nothing is owed')).toBeOnTheScreen();
  });

  test('turning on reminders schedules them', async () => {
    const { adapters } = await renderApp({
      path: '/owed',
      seed(context, { notifier }) {
        notifier.setState({ hasPermission: false });
        insertWorkedShifts(context, ['2026-10-05']);
      },
    });
    await pressControl(/Turn on reminders/);
    expect(adapters.notifier.getState().scheduled).toMatchObject([{ id: 'payment-upa-2026-10' }]);
    expect(screen.queryByText('Turn on reminders')).toBeNull();
  });
});

describe('Year view', () => {
  test('a payer shows gross, withheld and net', async () => {
    await renderApp({
      path: '/year',
      seed(context) {
        const amounts = { amountCents: 889_236, withheldCents: 310_764 };
        insertPayment(context, insertSalariedWorkplace(context), amounts);
      },
    });
    expect(getRow(/Gross/)).toHaveTextContent(/GrossR\$ 12,000WithheldR\$ 3,107.64NetR\$ 8,892.36/);
  });

  test('two payers leave tax due on the return, but only in a year with a table', async () => {
    const terms = { validFromMonth: '2025-01', rateCents: 500_000 };
    await renderApp({
      path: '/year',
      seed: (context) => [1, 2].map(() => insertSalariedWorkplace(context, terms)),
    });
    expect(getRow(/Tax still due/)).toHaveTextContent(/R\$ 17,244.34/);
    await pressControl('Previous year');
    expect(screen.getByText(/no annual table for 2025/)).toBeOnTheScreen();
  });
});
