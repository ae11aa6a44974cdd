import { readUserRecords, replaceUserRecords } from '~/database/queries/userRecords';
import { getDeletionStage } from '~/services/account/deletionState';
import { findKnownAccountId, saveKnownAccount } from '~/services/account/knownAccounts';
import { wipeAccount } from '~/services/account/wipeAccount';
import { openAccountStore } from '~/services/accountStore';
import type { ApiSchemas } from '~/services/apiClient';
import { commitChange } from '~/services/commitChange';
import type { PlatformAdapters } from '~/types/platform';

async function copyRecords(adapters: PlatformAdapters, sourceId: string, targetId: string) {
  const records = readUserRecords((await openAccountStore(adapters, sourceId)).database);
  const targetStore = await openAccountStore(adapters, targetId);
  commitChange(targetStore, ({ database }) => replaceUserRecords(database, records));
}

/**
 * An address belongs to one account at a time, so a new id for a known address proves that the
 * previous account was deleted. Its records move to the new account, unless the deletion was
 * confirmed on this phone. Runs before the session starts, while the new database is still empty.
 */
export async function replaceDeletedAccount(
  adapters: PlatformAdapters,
  { id, email }: ApiSchemas['Account']
): Promise<void> {
  if (email === null) return;
  const { crashReporter, deviceStore } = adapters;
  const previousId = findKnownAccountId(deviceStore, email) ?? id;
  try {
    if (previousId !== id) {
      if (getDeletionStage(deviceStore, previousId) === null) {
        await copyRecords(adapters, previousId, id);
      }
      await wipeAccount(adapters, previousId, 'requested');
    }
  } catch (error) {
    // An unreadable previous database is kept, and must not block the sign-in.
    crashReporter.reportError(error);
  }
  saveKnownAccount(deviceStore, { id, email });
}
