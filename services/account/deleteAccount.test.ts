import { listWorkplaces } from '~/database/queries/workplaces';
import { deleteAccount } from '~/services/account/deleteAccount';
import { setDeletionStage } from '~/services/account/deletionState';
import { readSession, startSession } from '~/services/account/session';
import { syncAccount } from '~/services/account/syncAccount';
import { finishInterruptedWipes } from '~/services/account/wipeAccount';
import { closeAccountStore } from '~/services/accountStore';
import { syncDevice } from '~/services/syncDevice';
import { buildApiAccount } from '~/test/accountFactories';
import {
  neverRespond,
  respondWithError,
  respondWithNoContent,
  respondWithSession,
} from '~/test/createFakeApi';
import { createSignedInStore } from '~/test/createSignedInStore';
import { insertShift, insertWorkplace } from '~/test/factories';

const respondAccountDeleted = () => respondWithError(401, 'account_deleted');

const WIPED_STATE = {
  activeAccountId: null,
  token: null,
  databaseIds: [],
  exportCount: 0,
  regionCount: 0,
  notificationCount: 0,
  hasWidgetData: false,
  pendingDeletions: null,
};

async function createUsedAccount(handlers = {}) {
  const fixture = await createSignedInStore(handlers);
  const { adapters, context, store } = fixture;
  const workplace = insertWorkplace(context);
  insertShift(context, workplace, '2026-10-14 07:00', '2026-10-14 19:00');
  await adapters.files.shareJson('export.json', '{}');
  await syncDevice(store);

  const readDeviceState = () => ({
    activeAccountId: adapters.deviceStore.get('activeAccountId'),
    token: adapters.tokenStore.getState().token,
    databaseIds: adapters.databases.listAccountIds(),
    exportCount: adapters.files.getState().shared.length,
    regionCount: adapters.geofencing.getState().regions.length,
    notificationCount: adapters.notifier.getState().scheduled.length,
    hasWidgetData: adapters.widget.getState().snapshots.length > 0,
    pendingDeletions: adapters.deviceStore.get('pendingDeletions'),
  });
  return { ...fixture, readDeviceState };
}

test('deletion removes the database, exports, token, geofences, notifications and widget', async () => {
  const { store, readDeviceState, sessions } = await createUsedAccount({
    'DELETE /account': respondWithNoContent,
  });
  expect(readDeviceState()).toEqual({
    activeAccountId: 'test-account',
    token: 'test-token',
    databaseIds: ['test-account'],
    exportCount: 1,
    regionCount: 1,
    notificationCount: 1,
    hasWidgetData: true,
    pendingDeletions: null,
  });

  await deleteAccount(store);

  expect(readDeviceState()).toEqual(WIPED_STATE);
  expect(sessions).toEqual([{ accountId: null, signOutReason: 'deleted' }]);
});

test('a failed request deletes nothing on the phone', async () => {
  const { store, readDeviceState } = await createUsedAccount();
  const initialState = readDeviceState();

  await expect(deleteAccount(store)).rejects.toMatchObject({ code: 'network_unreachable' });

  expect({ ...readDeviceState(), pendingDeletions: null }).toEqual(initialState);
});

test('after a lost reply, the next attempt finishes the deletion', async () => {
  const { api, store, readDeviceState } = await createUsedAccount();
  await deleteAccount(store).catch(() => {});
  api.handlers['DELETE /account'] = respondAccountDeleted;

  await deleteAccount(store);

  expect(readDeviceState()).toEqual(WIPED_STATE);
});

test('after a lost reply, the next launch finishes the deletion', async () => {
  const { store, readDeviceState } = await createUsedAccount({
    'GET /account': respondAccountDeleted,
  });
  await deleteAccount(store).catch(() => {});

  await syncAccount(store);

  expect(readDeviceState()).toEqual(WIPED_STATE);
});

test('a request that failed before reaching the server is not repeated without the user', async () => {
  const { api, store, readDeviceState } = await createUsedAccount({
    'GET /account': () => respondWithSession(),
  });
  await deleteAccount(store).catch(() => {});

  await syncAccount(store);

  expect(api.listRequests('DELETE /account')).toHaveLength(1);
  expect(readDeviceState()).toMatchObject({
    databaseIds: ['test-account'],
    pendingDeletions: null,
  });
});

test('a launch repeats the request that a termination interrupted', async () => {
  const { adapters, store, readDeviceState } = await createUsedAccount({
    'DELETE /account': respondWithNoContent,
  });
  setDeletionStage(adapters.deviceStore, 'test-account', 'requested');

  await syncAccount(store);

  expect(readDeviceState()).toEqual(WIPED_STATE);
});

test('account_deleted keeps the database when the deletion was not confirmed here', async () => {
  const { database, store, readDeviceState, sessions } = await createUsedAccount({
    'GET /account': respondAccountDeleted,
  });

  await syncAccount(store);

  expect(listWorkplaces(database)).toHaveLength(1);
  expect(readDeviceState()).toMatchObject({ databaseIds: ['test-account'], token: null });
  expect(sessions).toMatchObject([{ accountId: null }]);
});

describe.each([
  ['tokenStore', 'clear'],
  ['notifier', 'clearAll'],
  ['widget', 'clear'],
  ['identityProviders', 'signOut'],
  [null, 'deleteDatabase'],
  ['files', 'deleteExports'],
])('the step %s.%s', (adapterName, methodName) => {
  async function replaceStepOnce(runStep: () => Promise<unknown>) {
    const fixture = await createUsedAccount({ 'DELETE /account': respondWithNoContent });
    const adapters: any = fixture.adapters;
    jest
      .spyOn(adapterName ? adapters[adapterName] : adapters, methodName)
      .mockImplementationOnce(runStep);
    return fixture;
  }

  test('is finished offline by the launch after a termination', async () => {
    let signalStepStart = () => {};
    const stepStarted = new Promise<void>((resolve) => (signalStepStart = resolve));
    const { adapters, store, readDeviceState } = await replaceStepOnce(() => {
      signalStepStart();
      return neverRespond();
    });
    deleteAccount(store);
    await stepStarted;
    adapters.network.setState({ isOnline: false });
    await closeAccountStore(adapters, 'test-account');

    // A copy of the adapters has none of the terminated process's queues.
    await finishInterruptedWipes({ ...adapters });

    expect(readDeviceState()).toEqual(WIPED_STATE);
    expect(await readSession(adapters)).toEqual({ accountId: null });
  });

  test('is repeated by the launch after a failure', async () => {
    const { adapters, store, readDeviceState } = await replaceStepOnce(() =>
      Promise.reject(new Error('Injected failure'))
    );
    await deleteAccount(store);

    await finishInterruptedWipes(adapters);

    expect(readDeviceState()).toEqual(WIPED_STATE);
  });
});

test('finishing a wipe leaves the account that signed in since', async () => {
  const { adapters, readDeviceState } = await createUsedAccount();
  setDeletionStage(adapters.deviceStore, 'test-account', 'accepted');
  await startSession(adapters, { token: 'other-token', account: buildApiAccount({ id: 'other' }) });

  await finishInterruptedWipes(adapters);

  expect(readDeviceState()).toMatchObject({
    activeAccountId: 'other',
    token: 'other-token',
    databaseIds: ['other'],
    pendingDeletions: null,
  });
});
