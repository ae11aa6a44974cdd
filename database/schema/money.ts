import { sql } from 'drizzle-orm';
import { check, index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  booleanColumn,
  centsColumn,
  checkAmount,
  checkDate,
  checkEnum,
  checkLength,
  checkMonth,
  checkRange,
} from '~/database/schema/columns';
import { shifts } from '~/database/schema/shifts';
import { workplaceIdColumn } from '~/database/schema/workplaces';
import { PAY_ITEM_KINDS, PAY_ITEM_TAXATIONS } from '~/domain/ledger/payItem';
import { MAX_NAME_LENGTH } from '~/domain/limits';

export const payments = sqliteTable(
  'payments',
  {
    id: text('id').primaryKey(),
    workplaceId: workplaceIdColumn(),
    shiftId: text('shift_id')
      .unique()
      .references(() => shifts.id, { onDelete: 'set null' }),
    /** True when the payment was recorded before its shift was marked paid. Unmarking keeps it. */
    predatesLink: booleanColumn('predates_link').default(false),
    month: text('month').notNull(),
    amountCents: centsColumn('amount_cents').notNull(),
    withheldCents: centsColumn('withheld_cents').notNull(),
    writtenOffCents: centsColumn('written_off_cents').notNull(),
    receivedOn: text('received_on').notNull(),
  },
  (table) => [
    index('payments_by_month').on(table.month, table.workplaceId),
    index('payments_by_received_on').on(table.receivedOn),
    checkMonth(table.month),
    checkAmount(table.amountCents),
    checkAmount(table.withheldCents),
    checkAmount(table.writtenOffCents),
    checkDate(table.receivedOn),
  ]
);

export const payItems = sqliteTable(
  'pay_items',
  {
    id: text('id').primaryKey(),
    workplaceId: workplaceIdColumn(),
    name: text('name').notNull(),
    kind: text('kind', { enum: PAY_ITEM_KINDS }).notNull(),
    amountCents: centsColumn('amount_cents').notNull(),
    validFromMonth: text('valid_from_month').notNull(),
    validToMonth: text('valid_to_month'),
    affectsSocialSecurityBase: booleanColumn('affects_social_security_base'),
    affectsPublicSchemeBase: booleanColumn('affects_public_scheme_base'),
    affectsIncomeTaxBase: booleanColumn('affects_income_tax_base'),
    taxation: text('taxation', { enum: PAY_ITEM_TAXATIONS }).notNull(),
  },
  (table) => [
    checkLength(table.name, 1, MAX_NAME_LENGTH),
    checkEnum(table.kind),
    checkAmount(table.amountCents),
    checkMonth(table.validFromMonth),
    checkMonth(table.validToMonth),
    checkEnum(table.taxation),
    check('months_are_ordered', sql`${table.validToMonth} >= ${table.validFromMonth}`),
  ]
);

export const invoices = sqliteTable(
  'invoices',
  {
    id: text('id').primaryKey(),
    workplaceId: workplaceIdColumn(),
    number: text('number').notNull(),
    issuedOn: text('issued_on').notNull(),
    amountCents: centsColumn('amount_cents').notNull(),
    taxRatePct: real('tax_rate_pct').notNull(),
  },
  (table) => [
    index('invoices_by_issued_on').on(table.issuedOn),
    checkLength(table.number, 0, MAX_NAME_LENGTH),
    checkDate(table.issuedOn),
    checkAmount(table.amountCents),
    checkRange(table.taxRatePct, 0, 100),
  ]
);

export const taxSlips = sqliteTable(
  'tax_slips',
  {
    id: text('id').primaryKey(),
    referenceMonth: text('reference_month').notNull(),
    amountCents: centsColumn('amount_cents').notNull(),
    paidOn: text('paid_on'),
    description: text('description').notNull(),
  },
  (table) => [
    index('tax_slips_by_reference_month').on(table.referenceMonth),
    checkMonth(table.referenceMonth),
    checkAmount(table.amountCents),
    checkDate(table.paidOn),
    checkLength(table.description, 0, MAX_NAME_LENGTH),
  ]
);

export const taxTables = sqliteTable('tax_tables', {
  validFrom: text('valid_from').primaryKey(),
  json: text('json').notNull(),
  fetchedOn: text('fetched_on').notNull(),
});

export type Payment = typeof payments.$inferSelect;
export type Invoice = typeof invoices.$inferSelect;
export type TaxSlip = typeof taxSlips.$inferSelect;
