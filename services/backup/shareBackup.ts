import type { AccountStore } from '~/services/accountStore';
import { createBackupText } from '~/services/backup/createBackupText';
import { createDatabaseContext } from '~/services/databaseContext';

/** Also resolves when the user dismisses the share sheet: the share API reports no outcome. */
export function shareBackup({ database, adapters }: AccountStore): Promise<void> {
  const context = createDatabaseContext(database, adapters);
  return adapters.files.shareJson(`rendeu-backup-${context.today}.json`, createBackupText(context));
}
