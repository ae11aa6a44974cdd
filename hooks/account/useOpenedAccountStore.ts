import { useEffect, useState } from 'react';

import { usePlatform } from '~/contexts/PlatformContext';
import { type AccountStore, openAccountStore } from '~/services/accountStore';

interface OpenResult {
  store?: AccountStore;
  error?: Error;
}

/** `store` and `error` are both undefined while the database opens. */
export function useOpenedAccountStore(accountId: string) {
  const { adapters } = usePlatform();
  const [result, setResult] = useState<OpenResult>({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    openAccountStore(adapters, accountId).then(
      (store) => setResult({ store }),
      (error: Error) => setResult({ error })
    );
  }, [adapters, accountId, attemptCount]);

  return { ...result, retry: () => setAttemptCount((count) => count + 1) };
}
