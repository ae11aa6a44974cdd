import { addEventListener } from '@react-native-community/netinfo';

import type { Network } from '~/types/platform';

export function createNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    // isConnected is null while the state is unknown, which must not block a request.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
