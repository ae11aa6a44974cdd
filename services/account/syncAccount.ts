import type { Workplace } from '~/domain/workplaces/workplace';
import { refreshAccount } from '~/services/account/accountRequest';
import {
  applyWorkplaceLimit,
  listWorkplacesOverLimit,
} from '~/services/account/applyWorkplaceLimit';
import { deleteAccount } from '~/services/account/deleteAccount';
import { getDeletionStage, setDeletionStage } from '~/services/account/deletionState';
import { recordPendingPurchase, refreshPurchase } from '~/services/account/purchases';
import { claimPendingReferral, type ReferralOutcome } from '~/services/account/referrals';
import { type AccountStore, isAccountActive } from '~/services/accountStore';
import { reportUnexpectedError } from '~/services/apiClient';
import { commitChange } from '~/services/commitChange';
import { createDatabaseContext } from '~/services/databaseContext';

export interface AccountSyncResult {
  archivedWorkplaces: Workplace[];
  referral: ReferralOutcome | undefined;
}

/**
 * Repeats a deletion that the app's termination interrupted. After a failure that the user saw, it
 * only asks whether the account exists, so that a user who then kept the account never loses it.
 */
async function refreshOrFinishDeletion(store: AccountStore): Promise<void> {
  const { deviceStore } = store.adapters;
  const stage = getDeletionStage(deviceStore, store.accountId);
  if (stage === 'requested') return deleteAccount(store);
  await refreshAccount(store);
  if (stage === 'unanswered' && getDeletionStage(deviceStore, store.accountId) === stage) {
    setDeletionStage(deviceStore, store.accountId, null);
  }
}

async function archiveWorkplacesOverLimit(store: AccountStore): Promise<Workplace[]> {
  const context = createDatabaseContext(store.database, store.adapters);
  if (listWorkplacesOverLimit(context).length === 0) return [];
  return commitChange(store, applyWorkplaceLimit).result;
}

/**
 * Brings the account up to date with the store and the server. Never rejects: a failed step runs
 * again in the next sync. The limit is applied last, so that a renewal archives nothing.
 */
export async function syncAccount(store: AccountStore): Promise<AccountSyncResult> {
  async function runStep<Result>(step: (store: AccountStore) => Promise<Result>) {
    try {
      return isAccountActive(store) ? await step(store) : undefined;
    } catch (error) {
      reportUnexpectedError(store.adapters, error);
      return undefined;
    }
  }

  await runStep(refreshOrFinishDeletion);
  const referral = await runStep(claimPendingReferral);
  await runStep(refreshPurchase);
  await runStep(recordPendingPurchase);
  return { referral, archivedWorkplaces: (await runStep(archiveWorkplacesOverLimit)) ?? [] };
}
