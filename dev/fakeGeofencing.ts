import { createStateStore } from '~/dev/stateStore';
import type { StateStorage } from '~/dev/stateStore';
import type {
  Coordinate,
  GeofenceEvent,
  GeofenceRegion,
  Geofencing,
  LocationAccess,
} from '~/types/geofencing';

interface GeofencingState extends LocationAccess {
  /** The user's answer to the next permission request. */
  requestedPermission: LocationAccess['permission'];
  coordinate: Coordinate | null;
  regions: GeofenceRegion[];
  insideWorkplaceIds: string[];
  serviceSettingsOpenCount: number;
}

type GeofenceEventHandler = (event: GeofenceEvent) => Promise<unknown>;

const INITIAL_STATE: GeofencingState = {
  permission: 'undetermined',
  canAskAgain: true,
  isPrecise: true,
  isServiceEnabled: true,
  requestedPermission: 'always',
  coordinate: { lat: -23.5572, lng: -46.6691 },
  regions: [],
  insideWorkplaceIds: [],
  serviceSettingsOpenCount: 0,
};

export function createFakeGeofencing(storage?: StateStorage) {
  const store = createStateStore('geofencing', INITIAL_STATE, storage);
  let handleEvent: GeofenceEventHandler | undefined;
  let pendingReplay: Promise<unknown> = Promise.resolve();

  async function getAccess(): Promise<LocationAccess> {
    const { permission, canAskAgain, isPrecise, isServiceEnabled } = store.getState();
    return { permission, canAskAgain, isPrecise, isServiceEnabled };
  }

  async function reportRegionState(workplaceId: string) {
    const { permission, isPrecise, isServiceEnabled, regions, insideWorkplaceIds } =
      store.getState();
    const isMonitored = regions.some((region) => region.workplaceId === workplaceId);
    if (isMonitored && permission === 'always' && isPrecise && isServiceEnabled) {
      const type = insideWorkplaceIds.includes(workplaceId) ? 'enter' : 'exit';
      await handleEvent?.({ type, workplaceId });
    }
  }

  async function setInside(workplaceId: string, isInside: boolean) {
    await pendingReplay;
    const otherIds = store.getState().insideWorkplaceIds.filter((id) => id !== workplaceId);
    store.setState({ insideWorkplaceIds: isInside ? [...otherIds, workplaceId] : otherIds });
    await reportRegionState(workplaceId);
  }

  const geofencing: Geofencing = {
    getAccess,
    requestAccess() {
      const { canAskAgain, requestedPermission } = store.getState();
      if (canAskAgain) {
        store.setState({
          permission: requestedPermission,
          canAskAgain: requestedPermission === 'always',
        });
      }
      return getAccess();
    },
    async openServiceSettings() {
      store.setState({ serviceSettingsOpenCount: store.getState().serviceSettingsOpenCount + 1 });
    },
    async getCurrentCoordinate() {
      const { permission, isServiceEnabled, coordinate } = store.getState();
      const hasPermission = permission === 'whenInUse' || permission === 'always';
      return hasPermission && isServiceEnabled ? coordinate : null;
    },
    async setRegions(regions) {
      store.setState({ regions });
      // Phones report the state of every region after each registration, as ordinary events.
      pendingReplay = pendingReplay.then(() =>
        Promise.all(regions.map((region) => reportRegionState(region.workplaceId)))
      );
    },
  };

  return {
    ...store,
    ...geofencing,
    setEventHandler(handler: GeofenceEventHandler) {
      handleEvent = handler;
    },
    /** Moves the device. An event follows only if the region is monitored with full access. */
    enter: (workplaceId: string) => setInside(workplaceId, true),
    exit: (workplaceId: string) => setInside(workplaceId, false),
    waitForReplay: () => pendingReplay,
  };
}
