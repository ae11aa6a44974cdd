import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import {
  booleanColumn,
  centsColumn,
  checkAmount,
  checkDate,
  checkEnum,
  checkLength,
  checkRange,
} from '~/database/schema/columns';
import { workplaceIdColumn } from '~/database/schema/workplaces';
import { REVIEW_REASONS } from '~/domain/detection/reviewReason';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '~/domain/limits';
import { MAX_PROCEDURE_NAME_LENGTH, MAX_PROCEDURE_QUANTITY } from '~/domain/procedures/procedure';
import type { RecurrenceRule } from '~/domain/shifts/recurrence';
import { SHIFT_KINDS, SHIFT_SOURCES, SHIFT_STATUSES } from '~/domain/shifts/shift';

export const recurrences = sqliteTable(
  'recurrences',
  {
    id: text('id').primaryKey(),
    rule: text('rule', { mode: 'json' }).$type<RecurrenceRule>().notNull(),
    untilDate: text('until_date').notNull(),
  },
  (table) => [checkDate(table.untilDate)]
);

export const shifts = sqliteTable(
  'shifts',
  {
    id: text('id').primaryKey(),
    workplaceId: workplaceIdColumn(),
    seriesId: text('series_id').references(() => recurrences.id),
    detachedFromSeries: booleanColumn('detached_from_series'),
    source: text('source', { enum: SHIFT_SOURCES }).notNull(),
    status: text('status', { enum: SHIFT_STATUSES }).notNull(),
    kind: text('kind', { enum: SHIFT_KINDS }).notNull(),
    start: integer('start_at').notNull(),
    end: integer('end_at'),
    plannedStart: integer('planned_start_at'),
    plannedEnd: integer('planned_end_at'),
    startTyped: booleanColumn('start_typed'),
    endTyped: booleanColumn('end_typed'),
    editedByUser: booleanColumn('edited_by_user'),
    notes: text('notes').notNull(),
    amountOverrideCents: centsColumn('amount_override_cents'),
    transferredTo: text('transferred_to'),
    reviewReason: text('review_reason', { enum: REVIEW_REASONS }),
    needsConfirmation: booleanColumn('needs_confirmation'),
    reviewedAt: integer('reviewed_at'),
    startDate: text('start_date').notNull(),
    countedMinutes: integer('counted_minutes').notNull(),
    amountCents: centsColumn('amount_cents').notNull(),
  },
  (table) => [
    index('shifts_by_start_date').on(table.startDate),
    index('shifts_by_end').on(table.end),
    index('shifts_by_workplace').on(table.workplaceId, table.start),
    index('shifts_by_status').on(table.status, table.start),
    index('shifts_by_series').on(table.seriesId),
    index('shifts_by_review_reason').on(table.reviewReason),
    uniqueIndex('one_open_shift_per_workplace')
      .on(table.workplaceId)
      .where(sql`status = 'open'`),
    checkEnum(table.source),
    checkEnum(table.status),
    checkEnum(table.kind),
    checkEnum(table.reviewReason),
    checkLength(table.notes, 0, MAX_NOTES_LENGTH),
    checkLength(table.transferredTo, 1, MAX_NAME_LENGTH),
    checkAmount(table.amountOverrideCents),
    checkDate(table.startDate),
    check('only_open_shift_lacks_end', sql`(${table.status} = 'open') = (${table.end} is null)`),
    check('end_is_after_start', sql`${table.end} > ${table.start}`),
    check('planned_end_is_after_start', sql`${table.plannedEnd} > ${table.plannedStart}`),
    check(
      'planned_times_are_paired',
      sql`(${table.plannedStart} is null) = (${table.plannedEnd} is null)`
    ),
    check(
      'planned_shift_has_planned_times',
      sql`${table.status} <> 'planned' or (${table.plannedStart} is ${table.start} and ${table.plannedEnd} is ${table.end})`
    ),
  ]
);

export const procedures = sqliteTable(
  'procedures',
  {
    id: text('id').primaryKey(),
    shiftId: text('shift_id')
      .notNull()
      .references(() => shifts.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    name: text('name').notNull(),
    category: text('category').notNull(),
    quantity: integer('quantity').notNull(),
    notes: text('notes').notNull(),
  },
  (table) => [
    index('procedures_by_shift').on(table.shiftId),
    index('procedures_by_date').on(table.date),
    checkDate(table.date),
    checkLength(table.name, 1, MAX_PROCEDURE_NAME_LENGTH),
    checkLength(table.category, 0, MAX_NAME_LENGTH),
    checkRange(table.quantity, 1, MAX_PROCEDURE_QUANTITY),
    checkLength(table.notes, 0, MAX_NOTES_LENGTH),
  ]
);

export type Procedure = typeof procedures.$inferSelect;
