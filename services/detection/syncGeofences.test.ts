import {
  reregisterGeofences,
  stopGeofences,
  syncGeofences,
} from '~/services/detection/syncGeofences';
import { createScenario } from '~/test/detectionScenario';

let scenario;
let setRegions;

beforeEach(async () => {
  scenario = await createScenario({ id: 'upa' });
  setRegions = jest.spyOn(scenario.adapters.geofencing, 'setRegions');
});

test('only active workplaces with detection on are registered', async () => {
  scenario.addWorkplace({ archived: true });
  scenario.addWorkplace({ detectionEnabled: false });

  await syncGeofences(scenario.store);

  expect(setRegions.mock.calls).toEqual([
    [[{ workplaceId: 'upa', lat: -23.589, lng: -46.634, radiusM: 200 }]],
  ]);
});

test('an unchanged set is registered once, even by concurrent calls', async () => {
  await Promise.all([syncGeofences(scenario.store), syncGeofences(scenario.store)]);

  expect(setRegions).toHaveBeenCalledTimes(1);
});

test('a new workplace is registered', async () => {
  await syncGeofences(scenario.store);
  scenario.addWorkplace();

  await syncGeofences(scenario.store);

  expect(scenario.adapters.geofencing.getState().regions).toHaveLength(2);
});

test('re-registration ignores the last set', async () => {
  await syncGeofences(scenario.store);

  await reregisterGeofences(scenario.store);

  expect(setRegions).toHaveBeenCalledTimes(2);
});

test('registration waits for the background permission', async () => {
  scenario.adapters.geofencing.setState({ permission: 'whenInUse' });
  await syncGeofences(scenario.store);
  expect(setRegions).not.toHaveBeenCalled();

  scenario.adapters.geofencing.setState({ permission: 'always' });
  await syncGeofences(scenario.store);
  expect(setRegions).toHaveBeenCalledTimes(1);
});

test('a failed registration is retried by the next call', async () => {
  setRegions.mockRejectedValueOnce(new Error('unavailable'));
  await expect(syncGeofences(scenario.store)).rejects.toThrow('unavailable');

  await syncGeofences(scenario.store);

  expect(scenario.adapters.geofencing.getState().regions).toHaveLength(1);
});

test('a sign-out during a sync leaves nothing registered', async () => {
  const pendingSync = syncGeofences(scenario.store);
  scenario.adapters.deviceStore.remove('activeAccountId');

  await Promise.all([stopGeofences(scenario.adapters), pendingSync]);

  expect(scenario.adapters.geofencing.getState().regions).toEqual([]);
});
