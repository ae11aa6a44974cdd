import { commitChange } from '~/services/commitChange';
import { clearDevice } from '~/services/syncDevice';
import { createTestStore } from '~/test/createTestStore';
import { insertShift, insertWorkplace } from '~/test/factories';

function insertWorkedShift(context) {
  insertShift(context, insertWorkplace(context), '2026-10-05 07:00', '2026-10-05 19:00');
}

test('a failing widget does not stop geofence registration', async () => {
  const store = await createTestStore();
  jest.spyOn(store.adapters.widget, 'write').mockRejectedValue(new Error('injected failure'));

  await commitChange(store, insertWorkedShift).deviceSynced;

  expect(store.adapters.geofencing.getState().regions).toHaveLength(1);
});

test('a change committed just before sign-out leaves no reminder on the device', async () => {
  const store = await createTestStore();
  const { deviceSynced } = commitChange(store, insertWorkedShift);

  store.adapters.deviceStore.remove('activeAccountId');
  await Promise.all([clearDevice(store.adapters), deviceSynced]);

  expect(store.adapters.notifier.getState().scheduled).toEqual([]);
});
