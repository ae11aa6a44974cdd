import { findAccount } from '~/database/queries/account';
import { generateInviteCode } from '~/domain/account/codes';
import { refreshAccount, requestAccountChange } from '~/services/account/accountRequest';
import type { AccountStore } from '~/services/accountStore';
import { ApiError, hasErrorCode } from '~/services/apiClient';

const MAX_REGISTRATION_ATTEMPT_COUNT = 5;

async function registerInviteCode(store: AccountStore, attemptCount = 1): Promise<void> {
  const code = generateInviteCode((byteCount) => store.adapters.random.getBytes(byteCount));
  try {
    await requestAccountChange(store, (client) =>
      client.PUT('/account/invite-code', { body: { code } })
    );
  } catch (error) {
    if (hasErrorCode(error, 'invite_code_already_set')) return refreshAccount(store);
    if (hasErrorCode(error, 'invite_code_taken') && attemptCount < MAX_REGISTRATION_ATTEMPT_COUNT) {
      return registerInviteCode(store, attemptCount + 1);
    }
    throw error;
  }
}

/** Updates the credited count, and registers an invite code if the account has none. */
export function refreshInvite(store: AccountStore): Promise<void> {
  return findAccount(store.database)?.inviteCode
    ? refreshAccount(store)
    : registerInviteCode(store);
}

export function claimReferral(store: AccountStore, code: string): Promise<void> {
  return requestAccountChange(store, (client) =>
    client.POST('/referrals/claim', { body: { code } })
  );
}

function isReferralRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code.startsWith('referral_');
}

export interface ReferralOutcome {
  /** Absent when the referral was credited. */
  rejection?: ApiError;
}

/** Claims the code of a link that was opened before sign-in. Keeps it until the server answers. */
export async function claimPendingReferral(
  store: AccountStore
): Promise<ReferralOutcome | undefined> {
  const { deviceStore } = store.adapters;
  const code = deviceStore.get('pendingInviteCode');
  if (code === null) return undefined;

  const outcome: ReferralOutcome = {};
  try {
    await claimReferral(store, code);
  } catch (error) {
    if (!isReferralRejection(error)) throw error;
    outcome.rejection = error;
  }
  deviceStore.remove('pendingInviteCode');
  return outcome;
}
