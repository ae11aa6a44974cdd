import { sql } from 'drizzle-orm';
import { check, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import {
  booleanColumn,
  centsColumn,
  checkAmount,
  checkEnum,
  checkLength,
  checkMonth,
  checkRange,
} from '~/database/schema/columns';
import {
  MAX_CONTRACT_HOURS,
  MAX_NAME_LENGTH,
  MAX_PAYMENT_DELAY_MONTHS,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
} from '~/domain/limits';
import { type ContributionScheme, EMPLOYMENT_TYPES, PAY_TYPES } from '~/domain/workplaces/payTerms';
import { WORKPLACE_COLORS } from '~/domain/workplaces/workplace';

export const workplaces = sqliteTable(
  'workplaces',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    code: text('code').notNull(),
    color: text('color', { enum: WORKPLACE_COLORS }).notNull(),
    cnpj: text('cnpj'),
    lat: real('lat'),
    lng: real('lng'),
    radiusM: integer('radius_m').notNull(),
    timeZone: text('time_zone').notNull(),
    detectionEnabled: booleanColumn('detection_enabled'),
    archived: booleanColumn('archived'),
    archivedByDowngrade: booleanColumn('archived_by_downgrade'),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    checkLength(table.name, 1, MAX_NAME_LENGTH),
    checkLength(table.code, 2, 3),
    checkEnum(table.color),
    checkRange(table.lat, -90, 90),
    checkRange(table.lng, -180, 180),
    checkRange(table.radiusM, MIN_RADIUS_M, MAX_RADIUS_M),
    check('pin_is_complete', sql`(${table.lat} is null) = (${table.lng} is null)`),
    check('detection_has_pin', sql`not ${table.detectionEnabled} or ${table.lat} is not null`),
  ]
);

export const workplaceIdColumn = () =>
  text('workplace_id')
    .notNull()
    .references(() => workplaces.id);

export const payTerms = sqliteTable(
  'pay_terms',
  {
    id: text('id').primaryKey(),
    workplaceId: workplaceIdColumn(),
    validFromMonth: text('valid_from_month').notNull(),
    validToMonth: text('valid_to_month'),
    payType: text('pay_type', { enum: PAY_TYPES }).notNull(),
    rateCents: centsColumn('rate_cents').notNull(),
    nightRateCents: centsColumn('night_rate_cents'),
    weekendRateCents: centsColumn('weekend_rate_cents'),
    weekendNightRateCents: centsColumn('weekend_night_rate_cents'),
    fridayNightIsWeekend: booleanColumn('friday_night_is_weekend'),
    fixedWindowH: integer('fixed_window_h').$type<6 | 12>(),
    contractHoursMonth: integer('contract_hours_month'),
    payDay: integer('pay_day').notNull(),
    paymentDelayMonths: integer('payment_delay_months').notNull(),
    employment: text('employment', { enum: EMPLOYMENT_TYPES }).notNull(),
    contributionScheme: text('contribution_scheme', { mode: 'json' }).$type<ContributionScheme>(),
  },
  (table) => [
    uniqueIndex('pay_terms_by_workplace').on(table.workplaceId, table.validFromMonth),
    checkMonth(table.validFromMonth),
    checkMonth(table.validToMonth),
    checkEnum(table.payType),
    checkAmount(table.rateCents),
    checkAmount(table.nightRateCents),
    checkAmount(table.weekendRateCents),
    checkAmount(table.weekendNightRateCents),
    checkRange(table.contractHoursMonth, 1, MAX_CONTRACT_HOURS),
    checkRange(table.payDay, 1, 31),
    checkRange(table.paymentDelayMonths, 0, MAX_PAYMENT_DELAY_MONTHS),
    checkEnum(table.employment),
    check('fixed_window_is_valid', sql`${table.fixedWindowH} in (6, 12)`),
    check('months_are_ordered', sql`${table.validToMonth} >= ${table.validFromMonth}`),
    check(
      'scheme_matches_employment',
      sql`(${table.employment} = 'selfEmployed') = (${table.contributionScheme} is null)`
    ),
  ]
);
