import { createStateStore } from '~/dev/stateStore';
import type { StateStorage } from '~/dev/stateStore';
import type { DeviceStore, DeviceStoreKey } from '~/types/platform';

export function createFakeDeviceStore(storage?: StateStorage): DeviceStore {
  const store = createStateStore<Partial<Record<DeviceStoreKey, string>>>(
    'deviceStore',
    {},
    storage
  );
  return {
    get: (key) => store.getState()[key] ?? null,
    set: (key, value) => store.setState({ [key]: value }),
    remove: (key) => store.setState({ [key]: undefined }),
  };
}
