import { findAccount } from '~/database/queries/account';
import type { Account } from '~/domain/account/account';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';

/** Undefined until the server's account is first stored on this phone. */
export function useAccount(): Account | undefined {
  return useDatabaseQuery(['account'], ({ database }) => findAccount(database));
}
