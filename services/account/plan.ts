import { findAccount, findPurchase } from '~/database/queries/account';
import type { AppDatabase } from '~/database/types';
import { type Entitlement, resolveEntitlement } from '~/domain/account/entitlement';
import type { Instant } from '~/domain/dates';

export function readEntitlement(database: AppDatabase, now: Instant): Entitlement {
  return resolveEntitlement(findAccount(database), findPurchase(database), now);
}

/** Pro access lifts the workplace limit and allows sharing documents. */
export function readHasProAccess(database: AppDatabase, now: Instant): boolean {
  return readEntitlement(database, now).plan !== 'free';
}
