import { act, fireEvent, screen } from '@testing-library/react-native';

import { insertPayment, insertShift, insertWorkplace } from '~/test/factories';
import { flushUpdates, renderApp } from '~/test/renderApp';

const getOwedCard = () => screen.getByRole('button', { name: /Owed, all months/ });

test('without a workplace, Home leads to the workplace form', async () => {
  const { getPathname } = await renderApp();
  expect(screen.getByText('Add your first workplace')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Add workplace' }));

  expect(getPathname()).toBe('/workplaces/new');
});

test('an empty month shows zeros', async () => {
  await renderApp({ seed: (context) => insertWorkplace(context) });

  expect(screen.getByText('0 h')).toBeOnTheScreen();
  expect(screen.getAllByText('R$ 0')).toHaveLength(3);
});

test('a detected shift appears with its hours, amount and due date', async () => {
  const { adapters, seeded } = await renderApp({ seed: (context) => insertWorkplace(context) });

  await act(() => adapters.geofencing.enter(seeded.id));
  adapters.clock.advance(8 * 3_600_000);
  await act(() => adapters.geofencing.exit(seeded.id));
  await flushUpdates();

  expect(screen.getByText('8 h')).toBeOnTheScreen();
  expect(getOwedCard()).toHaveTextContent(/R\$ 1,500\.00.*Next due: 5 Nov/);
});

test("October's work on two-month terms is still owed in December", async () => {
  await renderApp({
    now: '2026-12-02T15:00:00Z',
    seed: (context) => {
      const workplace = insertWorkplace(context, { terms: { paymentDelayMonths: 2 } });
      insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00');
    },
  });

  expect(getOwedCard()).toHaveTextContent(/R\$ 1,500\.00.*Next due: 5 Dec/);
});

test('the unpaid part of a past due month shows as overdue', async () => {
  await renderApp({
    seed: (context) => {
      const workplace = insertWorkplace(context);
      insertShift(context, workplace, '2026-09-05 07:00', '2026-09-05 19:00');
      insertPayment(context, workplace, { month: '2026-09', amountCents: 100_000 });
    },
  });

  expect(screen.getByText('R$ 500 overdue')).toBeOnTheScreen();
});

test('a salary shows its estimated net beside the gross', async () => {
  const terms = { payType: 'monthly', rateCents: 1_200_000, employment: 'employee' };
  await renderApp({ seed: (context) => insertWorkplace(context, { terms }) });

  expect(screen.getByText('Net ≈ R$ 8,892.36')).toBeOnTheScreen();
});

test('the next shift is the earliest one that was not transferred', async () => {
  await renderApp({
    seed: (context) => {
      const workplace = insertWorkplace(context);
      const transferred = { status: 'planned', transferredTo: 'Colega' };
      insertShift(context, workplace, '2026-10-21 19:00', '2026-10-22 07:00', transferred);
      insertShift(context, workplace, '2026-10-22 13:00', '2026-10-22 19:00', {
        status: 'planned',
      });
    },
  });

  expect(screen.getByText('Next shift · Tomorrow')).toBeOnTheScreen();
});

test('without detection, a shift can be started from Home', async () => {
  await renderApp({ seed: (context) => insertWorkplace(context, { detectionEnabled: false }) });

  fireEvent.press(await screen.findByRole('button', { name: 'Start now' }));

  expect(await screen.findByRole('button', { name: 'Close now' })).toBeOnTheScreen();
});
