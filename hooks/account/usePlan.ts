import type { Entitlement } from '~/domain/account/entitlement';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { readEntitlement } from '~/services/account/plan';

export function useEntitlement(): Entitlement {
  return useDatabaseQuery(['entitlement'], ({ database, now }) => readEntitlement(database, now));
}

export function useHasProAccess(): boolean {
  return useEntitlement().plan !== 'free';
}
