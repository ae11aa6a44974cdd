import { deleteUndoCopy, getUndoCopy, saveUndoCopy } from '~/database/queries/restoreUndoCopy';
import {
  readUserRecords,
  replaceUserRecords,
  type UserRecords,
} from '~/database/queries/userRecords';
import { applyWorkplaceLimit } from '~/services/account/applyWorkplaceLimit';
import type { DatabaseContext } from '~/services/databaseContext';

function applyRecords(context: DatabaseContext, records: UserRecords) {
  replaceUserRecords(context.database, records);
  applyWorkplaceLimit(context);
}

/** `records` must come from `readBackup`. The replaced records become the undo copy. */
export function restoreBackup(context: DatabaseContext, records: UserRecords): void {
  const { database, now } = context;
  saveUndoCopy(database, readUserRecords(database), now);
  applyRecords(context, records);
}

export function undoRestore(context: DatabaseContext): void {
  applyRecords(context, getUndoCopy(context.database));
  deleteUndoCopy(context.database);
}
