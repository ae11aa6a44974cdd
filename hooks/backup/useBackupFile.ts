import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { isDiskFullError } from '~/database/errors';
import { useBlockingMutation } from '~/hooks/useBlockingMutation';
import { BackupError } from '~/services/backup/backupError';
import { describeBackupError } from '~/services/backup/describeBackupError';
import type { Backup } from '~/services/backup/parseBackup';
import { readBackup } from '~/services/backup/readBackup';
import { type BackupSummary, summarizeBackup } from '~/services/backup/summarizeBackup';
import { createDatabaseContext } from '~/services/databaseContext';

export interface BackupPreview extends Backup {
  summary: BackupSummary;
}

/** Picks and validates a file. The result is either `preview` or `errorMessage`. */
export function useBackupFile() {
  const { t } = useTranslation();
  const { database, adapters } = useAccountStore();
  const [preview, setPreview] = useState<BackupPreview | null>(null);

  const { mutate, isPending, error } = useBlockingMutation(async () => {
    const file = await adapters.files.pickFile();
    if (!file) return;
    const backup = await readBackup(database, file);
    const summary = summarizeBackup(createDatabaseContext(database, adapters), backup.records);
    setPreview({ ...backup, summary });
  });

  function reportUnexpectedError(pickError: Error) {
    if (!(pickError instanceof BackupError)) adapters.crashReporter.reportError(pickError);
  }

  function describeError(pickError: Error) {
    if (pickError instanceof BackupError) return describeBackupError(pickError, t);
    return t(isDiskFullError(pickError) ? 'errors.diskFull.title' : 'backup.causes.unreadable');
  }

  return {
    preview,
    errorMessage: error && describeError(error),
    isChecking: isPending,
    pickFile: () => mutate(undefined, { onError: reportUnexpectedError }),
    closePreview: () => setPreview(null),
  };
}
