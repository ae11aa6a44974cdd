import { accounts, purchases } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { Account } from '~/domain/account/account';
import type { Purchase } from '~/domain/account/entitlement';

export function findAccount(database: AppDatabase): Account | undefined {
  return database.select().from(accounts).get();
}

export function saveAccount(database: AppDatabase, account: Account): void {
  database
    .insert(accounts)
    .values(account)
    .onConflictDoUpdate({ target: accounts.id, set: account })
    .run();
}

export function findPurchase(database: AppDatabase): Purchase | undefined {
  return database.select().from(purchases).get();
}

export function savePurchase(database: AppDatabase, purchase: Purchase): void {
  database
    .insert(purchases)
    .values({ ...purchase, id: 1 })
    .onConflictDoUpdate({ target: purchases.id, set: purchase })
    .run();
}
