import { useQuery } from '@tanstack/react-query';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { DEVICE_QUERY_KEY } from '~/contexts/DataRevisionContext';
import { getDetectionStatus, isMonitored } from '~/domain/detection/detectionStatus';
import { useWorkplaces } from '~/hooks/useWorkplaces';
import { reregisterGeofences } from '~/services/detection/syncGeofences';

/** `status` is undefined until the device has answered. */
export function useDetectionStatus() {
  const store = useAccountStore();
  const { crashReporter, device, geofencing } = store.adapters;
  const monitoredCount = useWorkplaces().filter(isMonitored).length;
  // Under this key the access is read again on every foreground and once a minute.
  const { data: access, refetch } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'locationAccess'],
    queryFn: () => geofencing.getAccess(),
  });
  const status = access && getDetectionStatus(access, monitoredCount);
  const canPrompt = status === 'permission' && access?.canAskAgain === true;

  async function requestFix() {
    if (status === 'serviceOff') return geofencing.openServiceSettings();
    if (!canPrompt) return device.openSystemSettings();
    await geofencing.requestAccess();
    await Promise.all([refetch(), reregisterGeofences(store)]);
  }

  return {
    status,
    monitoredCount,
    canPrompt,
    fixProblem: () => requestFix().catch(crashReporter.reportError),
  };
}
