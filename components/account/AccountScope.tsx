import type { PropsWithChildren } from 'react';

import { AccountStoreProvider } from '~/contexts/AccountStoreContext';
import { useOpenedAccountStore } from '~/hooks/account/useOpenedAccountStore';

/** Renders its children once the account's database is open. Mount it with `accountId` as `key`. */
export function AccountScope({ accountId, children }: PropsWithChildren<{ accountId: string }>) {
  const { store, error } = useOpenedAccountStore(accountId);
  if (error) throw error;
  return store ? <AccountStoreProvider store={store}>{children}</AccountStoreProvider> : null;
}
