import { useTranslation } from 'react-i18next';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { deleteUndoCopy, findRestoredAt } from '~/database/queries/restoreUndoCopy';
import type { UserRecords } from '~/database/queries/userRecords';
import { useBlockingMutation } from '~/hooks/useBlockingMutation';
import { useCommitChange } from '~/hooks/useCommitChange';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { restoreBackup, undoRestore } from '~/services/backup/restoreBackup';
import type { DatabaseContext } from '~/services/databaseContext';
import { reregisterGeofences } from '~/services/detection/syncGeofences';

/** Returns a function that commits a replacement of all records, and returns whether it did. */
function useCommitReplacement() {
  const store = useAccountStore();
  const { commit } = useCommitChange();
  return (replaceRecords: (context: DatabaseContext) => void, successMessage: string) => {
    if (!commit(replaceRecords, successMessage)) return false;
    // The geofence state was reset, and registering makes the phone report it again.
    reregisterGeofences(store).catch(store.adapters.crashReporter.reportError);
    return true;
  };
}

export function useRestoreBackup(records: UserRecords, onRestored: () => void) {
  const { t } = useTranslation();
  const commitReplacement = useCommitReplacement();
  const { mutate, isPending } = useBlockingMutation(() => {
    const applyRestore = (context: DatabaseContext) => restoreBackup(context, records);
    if (commitReplacement(applyRestore, t('backup.restore.done'))) onRestored();
  });
  return { restore: () => mutate(), isRestoring: isPending };
}

export function useUndoRestore() {
  const { t } = useTranslation();
  const { commit } = useCommitChange();
  const commitReplacement = useCommitReplacement();
  const restoredAt = useDatabaseQuery(['restoredAt'], ({ database }) => findRestoredAt(database));
  const { mutate, isPending } = useBlockingMutation(() =>
    commitReplacement(undoRestore, t('backup.undo.done'))
  );
  return {
    restoredAt,
    isUndoing: isPending,
    undo: () => mutate(),
    discardUndoCopy: () => commit(({ database }) => deleteUndoCopy(database)),
  };
}
