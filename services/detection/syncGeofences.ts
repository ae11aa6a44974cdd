import { listWorkplaces } from '~/database/queries/workplaces';
import type { AppDatabase } from '~/database/types';
import { isMonitored } from '~/domain/detection/detectionStatus';
import { MAX_ACTIVE_WORKPLACE_COUNT } from '~/domain/limits';
import { type AccountStore, isAccountActive } from '~/services/accountStore';
import type { GeofenceRegion } from '~/types/geofencing';
import type { PlatformAdapters } from '~/types/platform';

function listRegions(database: AppDatabase): GeofenceRegion[] {
  return listWorkplaces(database)
    .filter(isMonitored)
    .slice(0, MAX_ACTIVE_WORKPLACE_COUNT)
    .map(({ id, lat, lng, radiusM }) => ({ workplaceId: id, lat, lng, radiusM }));
}

/**
 * Registers the monitored workplaces if they differ from the last registered set. That set is
 * stored on the device, so that an event on a cold start does not register them again.
 */
export async function syncGeofences(store: AccountStore) {
  const { deviceStore, geofencing } = store.adapters;
  const { permission } = await geofencing.getAccess();
  if (!isAccountActive(store)) return;

  const regions = listRegions(store.database);
  const serializedRegions = JSON.stringify(regions);
  // Both platforms refuse to register a region without the background permission.
  const canRegister = permission === 'always' || regions.length === 0;
  if (!canRegister || deviceStore.get('registeredGeofences') === serializedRegions) return;

  deviceStore.set('registeredGeofences', serializedRegions);
  try {
    await geofencing.setRegions(regions);
  } catch (error) {
    deviceStore.remove('registeredGeofences');
    throw error;
  }
}

/** Registers again regardless of the last set: Android drops geofences without notice. */
export function reregisterGeofences(store: AccountStore): Promise<void> {
  store.adapters.deviceStore.remove('registeredGeofences');
  return syncGeofences(store);
}

export function stopGeofences({ deviceStore, geofencing }: PlatformAdapters): Promise<void> {
  deviceStore.remove('registeredGeofences');
  return geofencing.setRegions([]);
}
