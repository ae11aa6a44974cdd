import type { DeviceStore } from '~/types/platform';

/**
 * `requested`: the user confirmed and the request has not ended. `unanswered`: the request failed
 * and may or may not have reached the server. `accepted`: the server's account is deleted.
 */
type DeletionStage = 'requested' | 'unanswered' | 'accepted';

/** A deletion that the user confirmed on this phone and that has not finished. */
interface PendingDeletion {
  accountId: string;
  stage: DeletionStage;
}

function listPendingDeletions(deviceStore: DeviceStore): PendingDeletion[] {
  return JSON.parse(deviceStore.get('pendingDeletions') ?? '[]') as PendingDeletion[];
}

export function getDeletionStage(
  deviceStore: DeviceStore,
  accountId: string
): DeletionStage | null {
  const deletions = listPendingDeletions(deviceStore);
  return deletions.find((deletion) => deletion.accountId === accountId)?.stage ?? null;
}

/** A null `stage` removes the account's entry. */
export function setDeletionStage(
  deviceStore: DeviceStore,
  accountId: string,
  stage: DeletionStage | null
): void {
  const others = listPendingDeletions(deviceStore).filter(
    (deletion) => deletion.accountId !== accountId
  );
  const deletions = stage === null ? others : [...others, { accountId, stage }];
  if (deletions.length === 0) deviceStore.remove('pendingDeletions');
  else deviceStore.set('pendingDeletions', JSON.stringify(deletions));
}

export function listAcceptedDeletionAccountIds(deviceStore: DeviceStore): string[] {
  return listPendingDeletions(deviceStore)
    .filter((deletion) => deletion.stage === 'accepted')
    .map((deletion) => deletion.accountId);
}
