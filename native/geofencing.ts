import * as Location from 'expo-location';
import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { GEOFENCE_TASK_NAME } from '~/native/geofenceTask';
import type { Geofencing, LocationAccess } from '~/types/geofencing';

function getPermissionLevel(
  foreground: Location.PermissionResponse,
  background: Location.PermissionResponse
): LocationAccess['permission'] {
  if (foreground.granted) return background.granted ? 'always' : 'whenInUse';
  return foreground.status === 'undetermined' ? 'undetermined' : 'denied';
}

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, isServiceEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  // iOS offers the upgrade to "Always" once, and expo-location forgets that offer at each launch.
  const canAskForBackground = Platform.OS === 'android' && background.canAskAgain;
  return {
    permission: getPermissionLevel(foreground, background),
    canAskAgain: foreground.granted ? canAskForBackground : foreground.canAskAgain,
    isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    isServiceEnabled,
  };
}

export const geofencing: Geofencing = {
  getAccess,

  async requestAccess() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
    return getAccess();
  },

  openServiceSettings() {
    // iOS has no public link to the device-wide switch.
    return Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },

  async getCurrentCoordinate() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    // The call rejects when location is off or no fix arrives.
    return Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(
      ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }),
      () => null
    );
  },

  async setRegions(regions) {
    if (regions.length > 0) {
      await Location.startGeofencingAsync(
        GEOFENCE_TASK_NAME,
        regions.map(({ workplaceId, lat, lng, radiusM }) => ({
          identifier: workplaceId,
          latitude: lat,
          longitude: lng,
          radius: radiusM,
        }))
      );
    } else if (await isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
      // Unlike stopGeofencingAsync, this works on Android after the permission is revoked.
      await unregisterTaskAsync(GEOFENCE_TASK_NAME);
    }
  },
};
