import { useSyncExternalStore } from 'react';

import { AppRoot } from '~/components/AppRoot';
import { createStateStore } from '~/dev/stateStore';
import type { AppPlatform } from '~/types/platformComponents';

/** `remount` discards all React state and keeps the stand-ins, without the cost of a page load. */
export function createRemountableRoot(platform: AppPlatform) {
  const store = createStateStore('root', { mountCount: 0 });

  function Root() {
    const { mountCount } = useSyncExternalStore(store.onStateChange, store.getState);
    return <AppRoot key={mountCount} platform={platform} />;
  }

  return { Root, remount: () => store.setState({ mountCount: store.getState().mountCount + 1 }) };
}
