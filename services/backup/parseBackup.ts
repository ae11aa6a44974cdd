import { z } from 'zod/v3';

import { TABLE_KEYS, type TableKey, type UserRecords } from '~/database/queries/userRecords';
import type { Instant } from '~/domain/dates';
import { BackupError, type BackupErrorDetails } from '~/services/backup/backupError';
import { BACKUP_FORMAT, BACKUP_VERSION } from '~/services/backup/backupFormat';
import { createRecordSchema, fileSchema } from '~/services/backup/backupSchema';

export interface Backup {
  exportedAt: Instant;
  records: UserRecords;
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT) }).passthrough();

function parseJson(text: string): unknown {
  // Decoding yields U+FFFD for bytes that are not UTF-8. An export writes that character escaped.
  if (text.includes('\ufffd') && text.replaceAll('\0', '').includes(BACKUP_FORMAT)) {
    throw new BackupError('notUtf8');
  }
  try {
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch {
    throw new BackupError(text.includes(BACKUP_FORMAT) ? 'notJson' : 'foreignFile');
  }
}

function parseValue<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  input: unknown,
  details: BackupErrorDetails = {}
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path ?? [];
  const value = path.reduce<unknown>((parent, key) => Object(parent)[key], input);
  const field = path.join('.') || (details.field ?? details.record?.tableKey);
  throw new BackupError(value === undefined ? 'missingField' : 'invalidField', {
    ...details,
    field,
    value,
  });
}

function parseRows(tableKey: TableKey, input: unknown) {
  const recordSchema = createRecordSchema(tableKey);
  return parseValue(z.array(z.unknown()), input, { field: tableKey }).map((row, index) =>
    parseValue(recordSchema, row, { record: { tableKey, index, row } })
  );
}

/** Checks the format, the version and each field's type. Unknown fields are dropped. */
export function parseBackup(text: string): Backup {
  const { data: file } = headerSchema.safeParse(parseJson(text));
  if (!file) throw new BackupError('foreignFile');

  const version = parseValue(z.number().int().min(1), file.version, { field: 'version' });
  if (version > BACKUP_VERSION) throw new BackupError('newerVersion', { value: version });

  const { exportedAt, profile } = parseValue(fileSchema, file);
  const entries = TABLE_KEYS.map((tableKey) => [tableKey, parseRows(tableKey, file[tableKey])]);
  return { exportedAt, records: { profile, ...Object.fromEntries(entries) } };
}
