import { GeofencingEventType, GeofencingRegionState, type LocationRegion } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { handleGeofenceEvent } from '~/services/detection/handleGeofenceEvent';
import type { PlatformAdapters } from '~/types/platform';

export const GEOFENCE_TASK_NAME = 'rendeu-geofences';

interface GeofenceTaskData {
  eventType: GeofencingEventType;
  region: LocationRegion;
}

/**
 * The entry file must call this at module scope: with the app closed no component mounts, and an
 * event for an undefined task unregisters the geofences.
 */
export function defineGeofenceTask(adapters: PlatformAdapters): void {
  defineTask<GeofenceTaskData>(GEOFENCE_TASK_NAME, async ({ data, error }) => {
    // An error means that location is unavailable, which the detection status already shows.
    if (error) return;
    const { identifier: workplaceId, state } = data.region;
    // iOS reports a change to the unknown state as an exit.
    if (!workplaceId || state === GeofencingRegionState.Unknown) return;

    const type = data.eventType === GeofencingEventType.Enter ? 'enter' : 'exit';
    await handleGeofenceEvent(adapters, { type, workplaceId }).catch(
      adapters.crashReporter.reportError
    );
  });
}
