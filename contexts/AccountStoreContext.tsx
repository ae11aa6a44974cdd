import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';

import { DataRevisionProvider } from '~/contexts/DataRevisionContext';
import type { AccountStore } from '~/services/accountStore';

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

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <AccountStoreContext value={store}>
      <QueryClientProvider client={queryClient}>
        <DataRevisionProvider store={store}>{children}</DataRevisionProvider>
      </QueryClientProvider>
    </AccountStoreContext>
  );
}

export function useAccountStore(): AccountStore {
  const store = use(AccountStoreContext);
  if (!store) throw new Error('useAccountStore requires an AccountStoreProvider');
  return store;
}
