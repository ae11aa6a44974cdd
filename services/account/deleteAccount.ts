import { requestWithSession } from '~/services/account/accountRequest';
import { getDeletionStage, setDeletionStage } from '~/services/account/deletionState';
import { wipeAccount } from '~/services/account/wipeAccount';
import type { AccountStore } from '~/services/accountStore';
import { hasErrorCode } from '~/services/apiClient';

/** Deletes the server's account, then this phone's data. A rejection deletes nothing locally. */
export async function deleteAccount(store: AccountStore): Promise<void> {
  const { accountId, adapters } = store;
  const { deviceStore } = adapters;
  setDeletionStage(deviceStore, accountId, 'requested');
  try {
    await requestWithSession(store, (client) => client.DELETE('/account'));
  } catch (error) {
    // An earlier attempt succeeded, and `requestWithSession` has wiped the phone.
    if (hasErrorCode(error, 'account_deleted')) return;
    if (getDeletionStage(deviceStore, accountId) === 'requested') {
      setDeletionStage(deviceStore, accountId, 'unanswered');
    }
    throw error;
  }
  await wipeAccount(adapters, accountId);
}
