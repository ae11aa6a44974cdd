import { useQuery } from '@tanstack/react-query';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useDataRevision } from '~/contexts/DataRevisionContext';
import { createDatabaseContext, type DatabaseContext } from '~/services/databaseContext';

const UNUSED_RESULT_LIFETIME_MS = 10_000;

/** As a `select` function, it keeps the identity of the parts that equal the previous result. */
const selectValue = <Data>(result: { value: Data }) => result.value;

/**
 * Reads synchronously during the first render, and again in the render that follows each change.
 * `queryKey` must hold every value that `readData` depends on. A failed read reaches the route's
 * error screen.
 */
export function useDatabaseQuery<Data>(
  queryKey: readonly unknown[],
  readData: (context: DatabaseContext) => Data
): Data {
  const { database, adapters } = useAccountStore();
  const revision = useDataRevision();
  // The wrapper allows `undefined` data, which TanStack Query reserves for a missing result.
  const readResult = () => ({ value: readData(createDatabaseContext(database, adapters)) });
  const { data } = useQuery({
    queryKey: ['database', revision, ...queryKey],
    queryFn: readResult,
    initialData: readResult,
    staleTime: Infinity,
    gcTime: UNUSED_RESULT_LIFETIME_MS,
    select: selectValue,
  });
  return data;
}
