import { useAccountStore } from '~/contexts/AccountStoreContext';
import { getProfile, updateProfile } from '~/database/queries/profile';
import { useBlockingMutation } from '~/hooks/useBlockingMutation';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { useShareErrorHandler } from '~/hooks/useShareErrorHandler';
import { createBackupText } from '~/services/backup/createBackupText';
import { createDatabaseContext } from '~/services/databaseContext';

export function useExportBackup() {
  const { database, adapters } = useAccountStore();
  const { commit } = useCommitChange();
  const onError = useShareErrorHandler();
  const lastExportAt = useDatabaseQuery(['lastExportAt'], () => getProfile(database).lastExportAt);

  const mutation = useBlockingMutation(async () => {
    const context = createDatabaseContext(database, adapters);
    await adapters.files.shareJson(
      `rendeu-backup-${context.today}.json`,
      createBackupText(context)
    );
    commit(() => updateProfile(database, { lastExportAt: context.now }));
  });

  return {
    lastExportAt,
    isExporting: mutation.isPending,
    exportBackup: () => mutation.mutate(undefined, { onError }),
  };
}
