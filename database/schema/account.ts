import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkEnum } from '~/database/schema/columns';

/** One row: the last known state of the server's account. */
export const accounts = sqliteTable(
  'accounts',
  {
    id: text('id').primaryKey(),
    email: text('email'),
    plan: text('plan', { enum: ['free', 'pro', 'max'] }).notNull(),
    planExpiresAt: integer('plan_expires_at'),
    proUntil: integer('pro_until'),
    inviteCode: text('invite_code'),
    creditedReferralCount: integer('credited_referral_count').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [checkEnum(table.plan)]
);
