import { saveAccount } from '~/database/queries/account';
import type { Instant } from '~/domain/dates';
import type { AccountStore } from '~/services/accountStore';
import type { ApiSchemas } from '~/services/apiClient';
import { commitChange } from '~/services/commitChange';

function parseOptionalInstant(timestamp: string | null): Instant | null {
  return timestamp === null ? null : Date.parse(timestamp);
}

/** Replaces the local copy of the account with the server's. */
export function storeAccount(store: AccountStore, account: ApiSchemas['Account']): void {
  commitChange(store, ({ database }) =>
    saveAccount(database, {
      ...account,
      planExpiresAt: parseOptionalInstant(account.planExpiresAt),
      proUntil: parseOptionalInstant(account.proUntil),
      createdAt: Date.parse(account.createdAt),
    })
  );
}
