import { listAcceptedDeletionAccountIds, setDeletionStage } from '~/services/account/deletionState';
import { removeKnownAccount } from '~/services/account/knownAccounts';
import { runCleanupSteps, signOut } from '~/services/account/session';
import type { SignOutReason } from '~/services/account/sessionState';
import { closeAccountStore } from '~/services/accountStore';
import type { PlatformAdapters } from '~/types/platform';

/** Removes an account from this phone. After a failure, the next launch repeats it. */
export async function wipeAccount(
  adapters: PlatformAdapters,
  accountId: string,
  reason: SignOutReason = 'deleted'
): Promise<void> {
  const { deviceStore } = adapters;
  setDeletionStage(deviceStore, accountId, 'accepted');
  removeKnownAccount(deviceStore, accountId);
  if (deviceStore.get('deletedAccountId') === accountId) deviceStore.remove('deletedAccountId');
  const isOtherAccountActive = (deviceStore.get('activeAccountId') ?? accountId) !== accountId;
  const isSignedOut = isOtherAccountActive || (await signOut(adapters, reason));
  const areFilesDeleted = await runCleanupSteps(adapters, [
    () => closeAccountStore(adapters, accountId),
    () => adapters.deleteDatabase(accountId),
    () => adapters.files.deleteExports(),
  ]);
  if (isSignedOut && areFilesDeleted) setDeletionStage(deviceStore, accountId, null);
}

export async function finishInterruptedWipes(adapters: PlatformAdapters): Promise<void> {
  for (const accountId of listAcceptedDeletionAccountIds(adapters.deviceStore)) {
    await wipeAccount(adapters, accountId);
  }
}
