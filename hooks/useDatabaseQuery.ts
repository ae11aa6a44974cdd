import { useQuery } from '@tanstack/react-query';

import { DATABASE_QUERY_KEY, useAccountStore } from '~/contexts/AccountStoreContext';
import { createDatabaseContext, type DatabaseContext } from '~/services/databaseContext';

/**
 * Reads synchronously during the first render, and again after every change. `queryKey` must hold
 * every value that `readData` depends on. A failed read reaches the route's error screen.
 */
export function useDatabaseQuery<Data>(
  queryKey: readonly unknown[],
  readData: (context: DatabaseContext) => Data
): Data {
  const { database, adapters } = useAccountStore();
  // The wrapper allows `undefined` data, which TanStack Query reserves for a missing result.
  const readResult = () => ({ value: readData(createDatabaseContext(database, adapters)) });
  const { data } = useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...queryKey],
    queryFn: readResult,
    initialData: readResult,
    staleTime: Infinity,
    throwOnError: true,
  });
  return data.value;
}

export function useToday() {
  return useDatabaseQuery(['today'], (context) => context.today);
}
