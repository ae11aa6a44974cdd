import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { type FindableTable, findRecord } from '~/services/money/records';

/**
 * Returns the row of the route's `id` as it was when the route opened. It is not read again, so a
 * form that deletes its row stays on screen during the closing transition.
 */
export function useRouteRecord<Table extends FindableTable>(table: Table) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { database } = useAccountStore();
  return useMemo(() => findRecord(database, table, id), [database, table, id]);
}
