import { useAccountStore } from '~/contexts/AccountStoreContext';
import { updateProfile } from '~/database/queries/profile';
import { useProfile } from '~/hooks/account/useProfile';
import { useBlockingMutation } from '~/hooks/useBlockingMutation';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useShareErrorHandler } from '~/hooks/useShareErrorHandler';
import { shareBackup } from '~/services/backup/shareBackup';

export function useExportBackup() {
  const store = useAccountStore();
  const { commit } = useCommitChange();
  const onError = useShareErrorHandler();
  const { lastExportAt } = useProfile();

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
