import type { AppDatabase } from '~/database/types';
import { BackupError } from '~/services/backup/backupError';
import { MAX_BACKUP_BYTE_COUNT } from '~/services/backup/backupFormat';
import { checkConstraints } from '~/services/backup/checkConstraints';
import { checkRecords } from '~/services/backup/checkRecords';
import { type Backup, parseBackup } from '~/services/backup/parseBackup';
import type { PickedFile } from '~/types/files';

/** Validates the whole file and changes nothing. Rejects with `BackupError` for a refused file. */
export async function readBackup(database: AppDatabase, file: PickedFile): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupError('tooLarge');
  const backup = parseBackup(await file.readText());
  checkRecords(backup.records);
  checkConstraints(database, backup.records);
  return backup;
}
