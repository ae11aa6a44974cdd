import * as Location from 'expo-location';
import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { geofencing } from '~/native/geofencing';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };

function setPermissions(foreground, background) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ permission: 'undetermined', canAskAgain: true }, UNDETERMINED, UNDETERMINED],
  [{ permission: 'denied', canAskAgain: false }, DENIED, UNDETERMINED],
  [{ permission: 'whenInUse', canAskAgain: false }, GRANTED, DENIED],
  [{ permission: 'always', isPrecise: true, isServiceEnabled: true }, GRANTED, GRANTED],
  [{ isPrecise: false }, { ...GRANTED, ios: { accuracy: 'reduced' } }, GRANTED],
  [{ isPrecise: false }, { ...GRANTED, android: { accuracy: 'coarse' } }, GRANTED],
])('getAccess reports %j', async (expectedAccess, foreground, background) => {
  setPermissions(foreground, background);

  expect(await geofencing.getAccess()).toMatchObject(expectedAccess);
});

test('only Android can prompt for the background permission after "While using"', async () => {
  setPermissions(GRANTED, UNDETERMINED);

  expect(await geofencing.getAccess()).toMatchObject({
    permission: 'whenInUse',
    canAskAgain: Platform.select({ android: true, ios: false }),
  });
});

test.each([
  ['requests', GRANTED, 1],
  ['skips', DENIED, 0],
])('requestAccess %s the background permission after %j', async (_, foreground, count) => {
  setPermissions(foreground, UNDETERMINED);

  await geofencing.requestAccess();

  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(count);
});

test('getCurrentCoordinate returns one fix', async () => {
  setPermissions(GRANTED, DENIED);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -23, longitude: -46 } });

  expect(await geofencing.getCurrentCoordinate()).toEqual({ lat: -23, lng: -46 });
});

test('getCurrentCoordinate returns null without a fix', async () => {
  setPermissions(GRANTED, DENIED);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await geofencing.getCurrentCoordinate()).toBeNull();
});

test('setRegions identifies each region by its workplace', async () => {
  await geofencing.setRegions([{ workplaceId: 'upa', lat: -23, lng: -46, radiusM: 200 }]);

  expect(Location.startGeofencingAsync).toHaveBeenCalledWith('rendeu-geofences', [
    { identifier: 'upa', latitude: -23, longitude: -46, radius: 200 },
  ]);
});

test.each([
  [true, [['rendeu-geofences']]],
  [false, []],
])('an empty list unregisters the task only if registered: %s', async (isRegistered, calls) => {
  isTaskRegisteredAsync.mockResolvedValue(isRegistered);

  await geofencing.setRegions([]);

  expect(unregisterTaskAsync.mock.calls).toEqual(calls);
});

test("openServiceSettings opens Android's location screen, or the app's settings on iOS", async () => {
  const openScreen = jest.spyOn(
    Linking,
    Platform.select({ android: 'sendIntent', ios: 'openSettings' })
  );

  await geofencing.openServiceSettings();

  expect(openScreen).toHaveBeenCalledTimes(1);
});
