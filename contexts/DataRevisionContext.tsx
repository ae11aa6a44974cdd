import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  use,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';

import { MINUTE_MS } from '~/domain/dates';
import type { AccountStore } from '~/services/accountStore';

/** A query whose key starts with this is refetched at each new revision. */
export const DEVICE_QUERY_KEY = 'device';

const DataRevisionContext = createContext(0);

/** Counts the events after which a database read can return a different result. */
export function DataRevisionProvider({
  store,
  children,
}: PropsWithChildren<{ store: AccountStore }>) {
  const queryClient = useQueryClient();
  const [revision, setRevision] = useState(0);

  useEffect(() => {
    function incrementRevision() {
      setRevision((current) => current + 1);
      queryClient.invalidateQueries({ queryKey: [DEVICE_QUERY_KEY] });
    }
    store.changeListeners.add(incrementRevision);
    // Due dates, review cases and plan expiry also change with time alone.
    const unsubscribe = store.adapters.device.onForeground(incrementRevision);
    const interval = setInterval(incrementRevision, MINUTE_MS);
    return () => {
      store.changeListeners.delete(incrementRevision);
      unsubscribe();
      clearInterval(interval);
    };
  }, [store, queryClient]);

  return <DataRevisionContext value={revision}>{children}</DataRevisionContext>;
}

/**
 * While `isDeferred`, the children read a change in a background render, after the visible screen
 * has drawn it. They catch up in the same render in which `isDeferred` becomes false.
 */
export function DeferredRevision({
  isDeferred,
  children,
}: PropsWithChildren<{ isDeferred: boolean }>) {
  const revision = useDataRevision();
  const deferredRevision = useDeferredValue(revision);
  return (
    <DataRevisionContext value={isDeferred ? deferredRevision : revision}>
      {children}
    </DataRevisionContext>
  );
}

export function useDataRevision(): number {
  return use(DataRevisionContext);
}
