import { findPurchase } from '~/database/queries/account';
import { readEntitlement } from '~/services/account/plan';
import { purchaseProduct, restorePurchase } from '~/services/account/purchases';
import { syncAccount } from '~/services/account/syncAccount';
import type { AccountStore } from '~/services/accountStore';
import { buildApiAccount } from '~/test/accountFactories';
import { respondWithError, respondWithJson, respondWithSession } from '~/test/createFakeApi';
import { createSignedInStore } from '~/test/createSignedInStore';

const PURCHASE_ROUTE = 'POST /account/purchases';
const PRO_ACCOUNT = { plan: 'pro', planExpiresAt: '2026-11-20T17:42:00Z' };

function readPlan({ database, adapters }: AccountStore) {
  return readEntitlement(database, adapters.clock.now()).plan;
}

test.each(['cancelled', 'failed'] as const)('a %s purchase changes nothing', async (outcome) => {
  const { adapters, database, store } = await createSignedInStore({});
  adapters.billing.setState({ purchaseOutcome: outcome });

  expect(await purchaseProduct(store, 'pro_monthly')).toBe(outcome);
  expect(findPurchase(database)).toBeUndefined();
});

test('a purchase that the server could not record gives Pro and is sent until it is recorded', async () => {
  const { api, store } = await createSignedInStore({
    'GET /account': () => respondWithSession(),
    [PURCHASE_ROUTE]: () => respondWithError(503, 'service_unavailable'),
  });
  await purchaseProduct(store, 'pro_monthly');
  await syncAccount(store);
  expect(readPlan(store)).toBe('pro');

  api.handlers[PURCHASE_ROUTE] = () => respondWithJson(buildApiAccount(PRO_ACCOUNT));
  await syncAccount(store);
  await syncAccount(store);

  expect(api.listRequests(PURCHASE_ROUTE)).toHaveLength(2);
  expect(findPurchase(store.database)?.status).toBe('recorded');
});

test('a receipt that the server refuses gives no plan and is not sent again', async () => {
  const { api, store } = await createSignedInStore({
    [PURCHASE_ROUTE]: () => respondWithError(422, 'invalid_receipt'),
  });
  await purchaseProduct(store, 'max_lifetime');

  await syncAccount(store);
  await syncAccount(store);

  expect(readPlan(store)).toBe('free');
  expect(api.listRequests(PURCHASE_ROUTE)).toHaveLength(1);
});

test('restore gives the plan that the store reports', async () => {
  const { adapters, store } = await createSignedInStore({});
  adapters.billing.grant('max_lifetime');

  expect(await restorePurchase(store)).toBe('restored');
  expect(readPlan(store)).toBe('max');
});

test('an unreachable store and server end no plan', async () => {
  const { adapters, store } = await createSignedInStore({});
  await purchaseProduct(store, 'pro_monthly');
  adapters.billing.setState({ isAvailable: false });

  await syncAccount(store);

  expect(readPlan(store)).toBe('pro');
});

test("the store's answer ends a refunded plan that the server still has", async () => {
  const { adapters, store } = await createSignedInStore({
    'GET /account': () => respondWithSession(PRO_ACCOUNT),
  });
  await purchaseProduct(store, 'pro_monthly');
  adapters.billing.expire();

  await syncAccount(store);

  expect(readPlan(store)).toBe('free');
});

test("a plan bought on another platform survives this store's empty answer", async () => {
  const { store } = await createSignedInStore({
    'GET /account': () => respondWithSession(PRO_ACCOUNT),
  });

  await syncAccount(store);

  expect(readPlan(store)).toBe('pro');
});
