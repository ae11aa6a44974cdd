import { act, fireEvent, screen } from '@testing-library/react-native';

import { listWorkplaces } from '~/database/queries/workplaces';
import { DAY_MS } from '~/domain/dates';
import { unavailableBilling } from '~/native/unavailableBilling';
import { pressControl } from '~/test/controls';
import { createFakeApi, neverRespond, respondWithError } from '~/test/createFakeApi';
import { insertWorkplace } from '~/test/factories';
import { flushUpdates, renderApp } from '~/test/renderApp';

const TRIAL_LABEL = 'Start 14-day free trial';

async function openPaywall(options = {}) {
  const app = await renderApp({ path: '/settings', plan: 'free', ...options });
  await pressControl(/^(Free plan|Rendeu (Pro|Max))/);
  return app;
}

test('a purchase returns to Settings with the new plan', async () => {
  const { getPathname } = await openPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /Pro monthly/ }));
  expect(screen.getByText(/^Then R\$ 19,90 a month, renewed automatically/)).toBeOnTheScreen();

  await pressControl(TRIAL_LABEL);

  expect(getPathname()).toBe('/settings');
  expect(screen.getByText('Active until 20 Nov 2026')).toBeOnTheScreen();
});

test.each([
  ['cancelled', 'Purchase cancelled. You were not charged.'],
  ['failed', 'The store did not complete the request. Your plan is unchanged; try again.'],
] as const)('a %s purchase shows a message', async (purchaseOutcome, message) => {
  const { adapters, getPathname } = await openPaywall();
  adapters.billing.setState({ purchaseOutcome });

  await pressControl(TRIAL_LABEL);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getPathname()).toBe('/paywall');
});

test('a receipt that the server refuses is explained', async () => {
  const api = createFakeApi({
    'POST /account/purchases': () => respondWithError(422, 'invalid_receipt'),
  });
  await openPaywall({ fetch: api.fetch });

  await pressControl(TRIAL_LABEL);

  expect(await screen.findByText(/We could not verify that purchase/)).toBeOnTheScreen();
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

test('the products show a skeleton while they load', async () => {
  await openPaywall({ seed: (_, adapters) => (adapters.billing.getProducts = neverRespond) });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test("the release's billing shows the store as unavailable", async () => {
  await openPaywall({ seed: (_, adapters) => Object.assign(adapters.billing, unavailableBilling) });

  await pressControl('Restore purchases');

  expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
  expect(screen.getByText('The store did not answer. Your plan is unchanged.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('Restore says when there is no purchase', async () => {
  await openPaywall();

  await pressControl('Restore purchases');

  expect(screen.getByText('We found no active purchase on this store account.')).toBeOnTheScreen();
});

test.each([
  ['pro', 'Rendeu Pro', 1],
  ['max', 'Rendeu Max', 0],
])('the %s plan is named and is not offered again', async (plan, planName, productCount) => {
  await openPaywall({ plan });

  expect(screen.getByText(planName)).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toHaveLength(productCount);
});

test('an expiry says where detection stopped, and an upgrade offers to reactivate', async () => {
  const { adapters, database } = await renderApp({
    path: '/settings',
    seed(context) {
      insertWorkplace(context, { createdAt: 1 });
      insertWorkplace(context, { createdAt: 2, name: 'Hospital Municipal' });
    },
  });
  adapters.clock.advance(365 * DAY_MS);

  act(() => adapters.device.enterForeground());
  expect(await screen.findByText(/Detection stopped at:\s+• Hospital Municipal/)).toBeOnTheScreen();
  expect(adapters.geofencing.getState().regions).toHaveLength(1);
  await pressControl('See plans');
  await flushUpdates();
  await pressControl(TRIAL_LABEL);
  await pressControl('Reactivate');

  expect(listWorkplaces(database).map(({ archived }) => archived)).toEqual([false, false]);
  expect(adapters.geofencing.getState().regions).toHaveLength(2);
});
