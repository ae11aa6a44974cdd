import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod/v3';

import { RECORD_TABLES, type TableKey } from '~/database/queries/userRecords';
import { MAX_DEPENDENT_COUNT, MAX_NAME_LENGTH } from '~/domain/limits';
import { MAX_AMOUNT_CENTS } from '~/domain/money';
import { MAX_INTERVAL_DAYS, MAX_INTERVAL_WEEKS, ORDINALS } from '~/domain/shifts/recurrence';
import type { DerivedShiftFields } from '~/domain/shifts/shift';
import { isValidTimeZone } from '~/domain/timeZones';
import { isInstantColumn } from '~/services/backup/backupFormat';

/** Total owed is summed month by month, so a mistyped year must not add centuries. */
const SUPPORTED_YEAR_PATTERN = /^(?:19|20|21)\d\d-/;

/** Zod's `datetime` also accepts a time without seconds and an offset without a colon. */
const RFC_3339_TIME_PATTERN = /T\d\d:\d\d:[\d.]+(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)$/;

/** SQLite ends a string at its first NUL character. */
const textSchema = z.string().regex(/^[^\0]*$/);
const dateSchema = z.string().date().regex(SUPPORTED_YEAR_PATTERN);
const monthSchema = textSchema.regex(SUPPORTED_YEAR_PATTERN);
const instantSchema = z
  .string()
  .datetime({ offset: true })
  .regex(SUPPORTED_YEAR_PATTERN)
  .regex(RFC_3339_TIME_PATTERN)
  .transform((text) => Date.parse(text));
const percentSchema = z.number().min(0).max(100);
const weekdaySchema = z.number().int().min(0).max(6);

const contributionSchemeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('general') }),
  z.object({ kind: z.literal('federal'), hasCeiling: z.boolean() }),
  z.object({
    kind: z.literal('flatRate'),
    ratePct: percentSchema,
    ceilingCents: z.number().int().min(0).max(MAX_AMOUNT_CENTS).nullable(),
  }),
  z.object({ kind: z.literal('resident'), ratePct: percentSchema }),
]);

const recurrenceRuleSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('weekly'),
    weekdays: z.array(weekdaySchema).min(1).max(7),
    intervalWeeks: z.number().int().min(1).max(MAX_INTERVAL_WEEKS),
  }),
  z.object({
    kind: z.literal('everyNDays'),
    intervalDays: z.number().int().min(1).max(MAX_INTERVAL_DAYS),
  }),
  z.object({
    kind: z.literal('nthWeekday'),
    weekday: weekdaySchema,
    ordinal: z.number().refine((value) => ORDINALS.some((ordinal) => ordinal === value)),
  }),
]);

const SCHEMAS_BY_COLUMN_NAME: Record<string, z.ZodType> = {
  id: textSchema.min(1),
  time_zone: textSchema.refine(isValidTimeZone),
  contribution_scheme: contributionSchemeSchema,
  rule: recurrenceRuleSchema,
};

const DERIVED_SHIFT_FIELDS: (keyof DerivedShiftFields)[] = [
  'startDate',
  'countedMinutes',
  'amountCents',
];

function createValueSchema(column: SQLiteColumn): z.ZodType {
  const namedSchema = SCHEMAS_BY_COLUMN_NAME[column.name];
  if (namedSchema) return namedSchema;
  if (isInstantColumn(column)) return instantSchema;
  switch (column.columnType) {
    case 'SQLiteBoolean':
      return z.boolean();
    case 'SQLiteInteger':
      return z.number().int().safe();
    case 'SQLiteReal':
      return z.number().finite();
    case 'SQLiteText':
      if (/(?:date|_on)$/.test(column.name)) return dateSchema;
      return column.name.endsWith('month') ? monthSchema : textSchema;
    default:
      throw new Error(`no backup schema for column ${column.name} of type ${column.columnType}`);
  }
}

/** Checks the types of one record. The database checks ranges, lengths and enumerations. */
export function createRecordSchema(tableKey: TableKey) {
  const ignoredFields: string[] = tableKey === 'shifts' ? DERIVED_SHIFT_FIELDS : [];
  const fields = Object.entries<SQLiteColumn>(getTableColumns(RECORD_TABLES[tableKey]))
    .filter(([field]) => !ignoredFields.includes(field))
    .map(([field, column]) => {
      const schema = createValueSchema(column);
      return [field, column.notNull ? schema : schema.nullable()];
    });
  return z.object(Object.fromEntries(fields));
}

const profileTextSchema = textSchema.max(MAX_NAME_LENGTH);

export const fileSchema = z.object({
  exportedAt: instantSchema,
  profile: z.object({
    name: profileTextSchema,
    crm: profileTextSchema,
    dependents: z.number().int().min(0).max(MAX_DEPENDENT_COUNT),
  }),
});
