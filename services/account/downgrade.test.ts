import { findOpenShift } from '~/database/queries/detectionShifts';
import { listWorkplaces } from '~/database/queries/workplaces';
import { DAY_MS } from '~/domain/dates';
import { applyWorkplaceLimit } from '~/services/account/applyWorkplaceLimit';
import { reactivateWorkplaces } from '~/services/account/reactivateWorkplaces';
import { syncAccount } from '~/services/account/syncAccount';
import { setTestPlan } from '~/test/accountFactories';
import { createSignedInStore } from '~/test/createSignedInStore';
import { insertShift, insertWorkplace } from '~/test/factories';

async function createAccountWithWorkplaces(plan: string) {
  const fixture = await createSignedInStore({}, plan);
  const { context, database } = fixture;
  insertWorkplace(context, { id: 'former', createdAt: 1, archived: true });
  insertWorkplace(context, { id: 'oldest', createdAt: 2 });
  const newest = insertWorkplace(context, { id: 'newest', createdAt: 3 });
  const listActiveIds = () =>
    listWorkplaces(database).flatMap(({ id, archived }) => (archived ? [] : id));
  return { ...fixture, newest, listActiveIds };
}

test('a downgrade keeps the oldest active workplace and leaves the terms open', async () => {
  const { context, database, listActiveIds } = await createAccountWithWorkplaces('free');

  applyWorkplaceLimit(context);

  expect(listActiveIds()).toEqual(['oldest']);
  expect(listWorkplaces(database)[2]).toMatchObject({
    archivedByDowngrade: true,
    terms: [{ validToMonth: null }],
  });
});

test('a downgrade keeps an open shift and asks for its end', async () => {
  const { context, database, newest } = await createAccountWithWorkplaces('free');
  insertShift(context, newest, '2026-10-21 07:00', null);

  applyWorkplaceLimit(context);

  expect(findOpenShift(database, 'newest')?.reviewReason).toBe('detectionStopped');
});

test('an expiry while offline downgrades in the next sync', async () => {
  const { adapters, store } = await createAccountWithWorkplaces('pro');
  adapters.billing.setState({ isAvailable: false });
  expect((await syncAccount(store)).archivedWorkplaces).toEqual([]);
  adapters.clock.advance(365 * DAY_MS);

  const { archivedWorkplaces } = await syncAccount(store);

  expect(archivedWorkplaces.map(({ id }) => id)).toEqual(['newest']);
});

test('a subscription that the store renewed archives nothing', async () => {
  const { adapters, store, listActiveIds } = await createAccountWithWorkplaces('pro');
  adapters.clock.advance(366 * DAY_MS);
  adapters.billing.grant('pro_yearly');

  await syncAccount(store);

  expect(listActiveIds()).toEqual(['oldest', 'newest']);
});

test('an upgrade reactivates only what the downgrade archived', async () => {
  const { context, listActiveIds } = await createAccountWithWorkplaces('free');
  applyWorkplaceLimit(context);
  setTestPlan(context, 'max');

  reactivateWorkplaces(context);

  expect(listActiveIds()).toEqual(['oldest', 'newest']);
});
