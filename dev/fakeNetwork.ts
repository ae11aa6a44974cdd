import { createStateStore } from '~/dev/stateStore';
import type { StateStorage } from '~/dev/stateStore';
import type { Network } from '~/types/platform';

/** Passes requests to `sendRequest` while `isOnline` is true. */
export function createFakeNetwork(
  apiUrl: string,
  sendRequest: Network['fetch'],
  storage?: StateStorage
) {
  const store = createStateStore('network', { isOnline: true }, storage);
  const network: Network = {
    apiUrl,
    async fetch(request) {
      if (!store.getState().isOnline) {
        throw new TypeError('Network request failed');
      }
      return sendRequest(request);
    },
    subscribe(listener) {
      const reportState = () => listener(store.getState().isOnline);
      reportState();
      return store.onStateChange(reportState);
    },
  };
  return { ...store, ...network };
}
