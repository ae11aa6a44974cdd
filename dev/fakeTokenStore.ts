import { createStateStore } from '~/dev/stateStore';
import type { StateStorage } from '~/dev/stateStore';
import type { TokenStore } from '~/types/platform';

export function createFakeTokenStore(storage?: StateStorage) {
  const store = createStateStore(
    'tokenStore',
    { token: null as string | null, isReadable: true },
    storage
  );
  const tokenStore: TokenStore = {
    async get() {
      const { token, isReadable } = store.getState();
      if (!isReadable) {
        throw new Error('The keychain is not readable');
      }
      return token;
    },
    set: async (token) => store.setState({ token }),
    clear: async () => store.setState({ token: null }),
  };
  return { ...store, ...tokenStore };
}
