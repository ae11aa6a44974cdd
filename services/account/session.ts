import { publishSession, type Session, type SignOutReason } from '~/services/account/sessionState';
import { storeAccount } from '~/services/account/storeAccount';
import { openAccountStore } from '~/services/accountStore';
import type { ApiSchemas } from '~/services/apiClient';
import { clearDevice } from '~/services/syncDevice';
import type { PlatformAdapters } from '~/types/platform';

/** Reads the session from the device, without the network. */
export async function readSession({ deviceStore, tokenStore }: PlatformAdapters): Promise<Session> {
  const accountId = deviceStore.get('activeAccountId');
  if (accountId === null) return { accountId: null };
  // An unreadable keychain still holds the token.
  const hasToken = await tokenStore.get().then(
    (token) => token !== null,
    () => true
  );
  return hasToken ? { accountId } : { accountId: null, signOutReason: 'expired' };
}

export async function startSession(
  adapters: PlatformAdapters,
  { token, account }: ApiSchemas['Session']
): Promise<void> {
  const { crashReporter, deviceStore, tokenStore } = adapters;
  const previousAccountId = deviceStore.get('activeAccountId');
  if (previousAccountId !== null && previousAccountId !== account.id) {
    // Removed first, so that an interruption cannot pair the new token with the previous data.
    deviceStore.remove('activeAccountId');
    await clearDevice(adapters);
  }
  // The next user of this phone must not be able to export a deleted account's records.
  deviceStore.remove('deletedAccountId');
  await tokenStore.set(token);
  deviceStore.set('activeAccountId', account.id);
  try {
    storeAccount(await openAccountStore(adapters, account.id), account);
  } catch (error) {
    // The signed-in layout opens the database again and offers a retry.
    crashReporter.reportError(error);
  }
  publishSession(adapters, { accountId: account.id, isNew: true });
}

/** Shows Sign-in. The account stays active, so detection and the widget go on. */
export async function expireSession(adapters: PlatformAdapters): Promise<void> {
  publishSession(adapters, { accountId: null, signOutReason: 'expired' });
  await adapters.tokenStore.clear();
}

/** Runs every step even if one fails. Resolves to whether all of them succeeded. */
export async function runCleanupSteps(
  { crashReporter }: PlatformAdapters,
  steps: (() => Promise<unknown>)[]
): Promise<boolean> {
  let isComplete = true;
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      crashReporter.reportError(error);
      isComplete = false;
    }
  }
  return isComplete;
}

/**
 * Stops detection and clears the token, notifications and widget. Keeps the database file.
 * Resolves to whether every step succeeded.
 */
export function signOut(adapters: PlatformAdapters, reason: SignOutReason): Promise<boolean> {
  adapters.deviceStore.remove('activeAccountId');
  publishSession(adapters, { accountId: null, signOutReason: reason });
  return runCleanupSteps(adapters, [
    () => adapters.tokenStore.clear(),
    () => clearDevice(adapters),
    () => adapters.identityProviders.signOut(),
  ]);
}
