import { findAccount } from '~/database/queries/account';
import { listWorkplaces } from '~/database/queries/workplaces';
import { refreshAccount } from '~/services/account/accountRequest';
import { restoreSession } from '~/services/account/restoreSession';
import { readSession, signOut, startSession } from '~/services/account/session';
import { openAccountStore } from '~/services/accountStore';
import { syncDevice } from '~/services/syncDevice';
import { buildApiAccount } from '~/test/accountFactories';
import { respondWithError, respondWithSession } from '~/test/createFakeApi';
import { createSignedInStore } from '~/test/createSignedInStore';
import { insertWorkplace } from '~/test/factories';

async function createDetectingStore(handlers = {}) {
  const fixture = await createSignedInStore(handlers);
  insertWorkplace(fixture.context);
  await syncDevice(fixture.store);
  expect(fixture.adapters.geofencing.getState().regions).toHaveLength(1);
  return fixture;
}

test('an unreadable keychain is not a sign-out', async () => {
  const { adapters, store, sessions } = await createSignedInStore({});
  adapters.tokenStore.setState({ isReadable: false });

  await expect(refreshAccount(store)).rejects.toMatchObject({ code: 'token_unreadable' });

  expect(await readSession(adapters)).toEqual({ accountId: 'test-account' });
  expect(sessions).toEqual([]);
});

test('using the session renews the token', async () => {
  const { adapters, api, store } = await createSignedInStore({
    'GET /account': () => respondWithSession(),
  });

  await refreshAccount(store);

  expect(api.listRequests('GET /account')[0].authorization).toBe('Bearer test-token');
  expect(await adapters.tokenStore.get()).toBe('renewed-token');
});

test('a refused token ends the session and keeps the data and detection', async () => {
  const { adapters, database, store } = await createDetectingStore({
    'GET /account': () => respondWithError(401, 'unauthorized'),
  });

  await expect(refreshAccount(store)).rejects.toMatchObject({ code: 'unauthorized' });

  expect(await readSession(adapters)).toEqual({ accountId: null, signOutReason: 'expired' });
  expect(adapters.deviceStore.get('activeAccountId')).toBe('test-account');
  expect(adapters.geofencing.getState().regions).toHaveLength(1);
  expect(listWorkplaces(database)).toHaveLength(1);
});

test('signing out stops detection, clears the token and keeps the file', async () => {
  const { adapters, database } = await createDetectingStore();

  await signOut(adapters, 'requested');

  expect(await readSession(adapters)).toEqual({ accountId: null });
  expect(await adapters.tokenStore.get()).toBeNull();
  expect(adapters.geofencing.getState().regions).toEqual([]);
  expect(listWorkplaces(database)).toHaveLength(1);
});

test('the launch after an interrupted sign-out stops detection', async () => {
  const { adapters, store } = await createDetectingStore();
  adapters.deviceStore.remove('activeAccountId');

  expect(await restoreSession(adapters)).toEqual({ accountId: null });

  // Waits for the queued device updates.
  await syncDevice(store);
  expect(adapters.geofencing.getState().regions).toEqual([]);
});

test("another account gets an empty database and none of the first one's geofences", async () => {
  const { adapters } = await createDetectingStore();

  await startSession(adapters, { token: 'other-token', account: buildApiAccount({ id: 'other' }) });

  const { database } = await openAccountStore(adapters, 'other');
  expect(listWorkplaces(database)).toEqual([]);
  expect(findAccount(database)?.id).toBe('other');
  expect(adapters.geofencing.getState().regions).toEqual([]);
});

test.each([
  ['a renewal', () => respondWithSession()],
  ['a refusal', () => respondWithError(401, 'unauthorized')],
  ['a deletion', () => respondWithError(401, 'account_deleted')],
])("%s that arrives after an account switch leaves the new account's token", async (_, respond) => {
  const { adapters, api, store } = await createSignedInStore({});
  api.handlers['GET /account'] = async () => {
    await startSession(adapters, {
      token: 'other-token',
      account: buildApiAccount({ id: 'other' }),
    });
    return respond();
  };

  await refreshAccount(store).catch(() => {});

  expect(await adapters.tokenStore.get()).toBe('other-token');
  expect(await readSession(adapters)).toEqual({ accountId: 'other' });
});
