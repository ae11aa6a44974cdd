import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';

import { MINUTE_MS } from '~/domain/dates';
import type { AccountStore } from '~/services/accountStore';

export const DATABASE_QUERY_KEY = 'database';

const AccountStoreContext = createContext<AccountStore | null>(null);

export function createQueryClient() {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Scopes the query cache to one account. Mount it with the account's id as `key`. */
export function AccountStoreProvider({
  store,
  children,
}: PropsWithChildren<{ store: AccountStore }>) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    function refreshQueries() {
      const queryKey = [DATABASE_QUERY_KEY];
      // Inactive results are dropped so that no screen opens with an outdated amount.
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      queryClient.invalidateQueries({ queryKey });
    }
    store.changeListeners.add(refreshQueries);
    // Due dates, review cases and plan expiry also change with time alone.
    const unsubscribe = store.adapters.device.onForeground(refreshQueries);
    const interval = setInterval(refreshQueries, MINUTE_MS);
    return () => {
      store.changeListeners.delete(refreshQueries);
      unsubscribe();
      clearInterval(interval);
      queryClient.clear();
    };
  }, [store, queryClient]);

  return (
    <AccountStoreContext value={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountStoreContext>
  );
}

export function useAccountStore(): AccountStore {
  const store = use(AccountStoreContext);
  if (!store) throw new Error('useAccountStore requires an AccountStoreProvider');
  return store;
}
