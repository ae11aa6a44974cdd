import * as SecureStore from 'expo-secure-store';

import type { DeviceStore, Random, TokenStore } from '~/types/platform';

const TOKEN_KEY = 'sessionToken';

// The default, WHEN_UNLOCKED, makes reads throw when a geofence launches the app on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain survives reinstallation and `deviceStore` does not, so a token without an
 * `installationId` belongs to an earlier installation.
 */
export function createTokenStore(deviceStore: DeviceStore, random: Random): TokenStore {
  const clear = () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);

  return {
    async get() {
      if (deviceStore.get('installationId') === null) {
        await clear();
        return null;
      }
      return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
    },
    async set(token) {
      await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
      if (deviceStore.get('installationId') === null) {
        deviceStore.set('installationId', random.createId());
      }
    },
    clear,
  };
}
