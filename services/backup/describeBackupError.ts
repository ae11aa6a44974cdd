import type { Translator } from '~/locales/i18n';
import type { BackupError } from '~/services/backup/backupError';

const MAX_QUOTE_LENGTH = 48;

function quoteValue(value: unknown): string {
  // Containers are abbreviated because serializing a deeply nested one overflows the stack.
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? '[…]' : '{…}';
  if (typeof value !== 'string') return String(value);
  return `“${value.length > MAX_QUOTE_LENGTH ? `${value.slice(0, MAX_QUOTE_LENGTH)}…` : value}”`;
}

/** Returns the text by which the user can find `row` in the file. */
function findRecordLabel(row: unknown): string | undefined {
  const { name, id }: Record<string, unknown> = Object(row);
  return [name, id].find((value): value is string => typeof value === 'string' && value !== '');
}

/** Names the record, if there is one, then the cause. */
export function describeBackupError({ code, details }: BackupError, t: Translator): string {
  const { record, field, value } = details;
  const cause = t(`backup.causes.${code}`, { field, value: quoteValue(value) });
  if (!record) return cause;

  const position = t('backup.record', {
    table: t(`backup.tables.${record.tableKey}`),
    position: record.index + 1,
  });
  const label = findRecordLabel(record.row);
  return `${position}${label ? ` (${quoteValue(label)})` : ''}. ${cause}`;
}
