import { useQuery } from '@tanstack/react-query';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useToday } from '~/hooks/useToday';
import { refreshTaxTables } from '~/services/tax/refreshTaxTables';

/** Refreshes the tables on launch and on each new day. After a failure the known tables stay. */
export function useTaxTableRefresh(): void {
  const store = useAccountStore();
  const today = useToday();
  useQuery({
    queryKey: ['taxTableRefresh', today],
    queryFn: async () => {
      await refreshTaxTables(store);
      return today;
    },
    staleTime: Infinity,
  });
}
