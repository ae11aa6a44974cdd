import { useAccountStore } from '~/contexts/AccountStoreContext';
import { getProfile, updateProfile } from '~/database/queries/profile';
import { useBlockingMutation } from '~/hooks/useBlockingMutation';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { useShareErrorHandler } from '~/hooks/useShareErrorHandler';
import { shareBackup } from '~/services/backup/shareBackup';

export function useExportBackup() {
  const store = useAccountStore();
  const { commit } = useCommitChange();
  const onError = useShareErrorHandler();
  const lastExportAt = useDatabaseQuery(
    ['lastExportAt'],
    ({ database }) => getProfile(database).lastExportAt
  );

  const mutation = useBlockingMutation(async () => {
    await shareBackup(store);
    commit(({ database, now }) => updateProfile(database, { lastExportAt: now }));
  });

  return {
    lastExportAt,
    isExporting: mutation.isPending,
    exportBackup: () => mutation.mutate(undefined, { onError }),
  };
}
