import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { DEVICE_QUERY_KEY } from '~/contexts/DataRevisionContext';
import { syncDevice } from '~/services/syncDevice';

export function useReminderPermission() {
  const store = useAccountStore();
  const { notifier, device } = store.adapters;
  // Under this key the permission is read again on every foreground.
  const { data: hasPermission = true, refetch } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'reminderPermission'],
    queryFn: () => notifier.hasPermission(),
  });

  const { mutate } = useMutation({
    // After a refusal the system shows no prompt, and only its settings can grant the permission.
    mutationFn: async () =>
      (await notifier.requestPermission()) ? syncDevice(store) : device.openSystemSettings(),
    onSettled: () => refetch(),
  });
  return { hasPermission, requestPermission: () => mutate() };
}
