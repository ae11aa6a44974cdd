import type { TableKey } from '~/database/queries/userRecords';

export type BackupErrorCode =
  | 'tooLarge'
  | 'notUtf8'
  | 'notJson'
  | 'foreignFile'
  | 'newerVersion'
  | 'missingField'
  | 'invalidField'
  | 'duplicateId'
  | 'missingReference'
  | 'missingTerms'
  | 'tooManyWorkplaces'
  | 'shiftTooLong'
  | 'duplicateOpenShift'
  | 'duplicateShiftPayment'
  | 'duplicateTerms'
  | 'endBeforeStart'
  | 'incompletePin'
  | 'invalidFixedWindow'
  | 'plannedTimesMismatch'
  | 'schemeMismatch'
  | 'statusMismatch'
  | 'inconsistentRecord';

export interface BackupErrorDetails {
  record?: { tableKey: TableKey; index: number; row: unknown };
  field?: string;
  value?: unknown;
}

/** A file that cannot be restored. The message holds no data from the file. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly details: BackupErrorDetails = {}
  ) {
    super(`backup file refused with code ${code}`);
  }
}
