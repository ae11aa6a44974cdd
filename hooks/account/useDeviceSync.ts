import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useLanguage } from '~/contexts/LanguageContext';
import { syncDevice } from '~/services/syncDevice';

/** Keeps the widget and notifications current, and opens the route of a tapped notification. */
export function useDeviceSync(): void {
  const store = useAccountStore();
  const router = useRouter();
  const { language } = useLanguage();

  useEffect(() => {
    syncDevice(store);
    return store.adapters.device.onForeground(() => syncDevice(store));
  }, [store, language]);

  useEffect(() => store.adapters.notifier.onOpen((path) => router.navigate(path)), [store, router]);
}
