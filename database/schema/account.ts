import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { booleanColumn, checkEnum, checkRange } from '~/database/schema/columns';
import { PLANS } from '~/domain/account/account';
import { PRODUCT_IDS, PURCHASE_STATUSES } from '~/domain/account/entitlement';

/** One row: the last known state of the server's account. */
export const accounts = sqliteTable(
  'accounts',
  {
    id: text('id').primaryKey(),
    email: text('email'),
    plan: text('plan', { enum: PLANS }).notNull(),
    planExpiresAt: integer('plan_expires_at'),
    proUntil: integer('pro_until'),
    inviteCode: text('invite_code'),
    inviteUrl: text('invite_url'),
    creditedReferralCount: integer('credited_referral_count').notNull(),
    canClaimReferral: booleanColumn('can_claim_referral'),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [checkEnum(table.plan)]
);

/** At most one row: the latest purchase that this phone's store reported. */
export const purchases = sqliteTable(
  'purchases',
  {
    id: integer('id').primaryKey(),
    productId: text('product_id', { enum: PRODUCT_IDS }).notNull(),
    expiresAt: integer('expires_at'),
    receipt: text('receipt').notNull(),
    status: text('status', { enum: PURCHASE_STATUSES }).notNull(),
  },
  (table) => [checkRange(table.id, 1, 1), checkEnum(table.productId), checkEnum(table.status)]
);
