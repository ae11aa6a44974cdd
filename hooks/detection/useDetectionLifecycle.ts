import { useEffect } from 'react';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { reregisterGeofences } from '~/services/detection/syncGeofences';

/** Registers the geofences again on launch and on every return to the foreground. */
export function useDetectionLifecycle(): void {
  const store = useAccountStore();

  useEffect(() => {
    const { crashReporter, device } = store.adapters;
    function reregister() {
      reregisterGeofences(store).catch(crashReporter.reportError);
    }
    reregister();
    return device.onForeground(reregister);
  }, [store]);
}
