import Storage from 'expo-sqlite/kv-store';

import type { DeviceStore } from '~/types/platform';

export const deviceStore: DeviceStore = {
  get: (key) => Storage.getItemSync(key),
  set: (key, value) => Storage.setItemSync(key, value),
  remove: (key) => Storage.removeItemSync(key),
};
