import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import { DataRevisionProvider } from '~/contexts/DataRevisionContext';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import type { AccountStore } from '~/services/accountStore';
import { createQueryClient } from '~/utils/createQueryClient';

const AccountStoreContext = createContext<AccountStore | null>(null);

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
  return useRequiredContext(AccountStoreContext, 'AccountStoreProvider');
}
