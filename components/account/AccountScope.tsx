import type { PropsWithChildren } from 'react';

import { ErrorScreen } from '~/components/errors/ErrorScreen';
import { AccountStoreProvider } from '~/contexts/AccountStoreContext';
import { useOpenedAccountStore } from '~/hooks/account/useOpenedAccountStore';

/** Renders its children once the account's database is open. Mount it with `accountId` as `key`. */
export function AccountScope({ accountId, children }: PropsWithChildren<{ accountId: string }>) {
  const { store, error, retry } = useOpenedAccountStore(accountId);
  if (error) return <ErrorScreen error={error} retry={retry} />;
  return store ? <AccountStoreProvider store={store}>{children}</AccountStoreProvider> : null;
}
