import { findPurchase, savePurchase } from '~/database/queries/account';
import type { ProductId, Purchase } from '~/domain/account/entitlement';
import { requestAccountChange } from '~/services/account/accountRequest';
import { type AccountStore, isAccountActive } from '~/services/accountStore';
import { hasErrorCode } from '~/services/apiClient';
import { commitChange } from '~/services/commitChange';
import type { PurchaseResult, StoreEntitlement } from '~/types/billing';

export type BillingOutcome = PurchaseResult['status'] | 'restored' | 'nothingToRestore';

function storePurchase(
  store: AccountStore,
  purchase: StoreEntitlement,
  status: Purchase['status']
) {
  commitChange(store, ({ database }) => savePurchase(database, { ...purchase, status }));
}

/** A purchase takes effect at once. `recordPendingPurchase` then tells the server. */
export async function purchaseProduct(
  store: AccountStore,
  productId: ProductId
): Promise<BillingOutcome> {
  const result = await store.adapters.billing.purchase(productId);
  if (result.status === 'purchased') storePurchase(store, result.entitlement, 'pending');
  return result.status;
}

export async function restorePurchase(store: AccountStore): Promise<BillingOutcome> {
  const result = await store.adapters.billing.restore();
  if (result.status !== 'active') {
    return result.status === 'none' ? 'nothingToRestore' : 'unavailable';
  }
  storePurchase(store, result.entitlement, 'pending');
  return 'restored';
}

/** Picks up renewals and refunds. An unavailable store changes nothing. */
export async function refreshPurchase(store: AccountStore): Promise<void> {
  const result = await store.adapters.billing.currentEntitlement();
  if (!isAccountActive(store)) return;
  const purchase = findPurchase(store.database);
  const isRevoked = purchase?.status === 'revoked';
  if (
    result.status === 'active' &&
    (isRevoked || result.entitlement.receipt !== purchase?.receipt)
  ) {
    storePurchase(store, result.entitlement, 'pending');
  } else if (result.status === 'none' && purchase && !isRevoked) {
    storePurchase(store, purchase, 'revoked');
  }
}

/** Rejects when the server did not record the purchase. Only `invalid_receipt` ends the retries. */
export async function recordPendingPurchase(store: AccountStore): Promise<void> {
  const purchase = findPurchase(store.database);
  if (purchase?.status !== 'pending') return;
  const { productId, receipt } = purchase;

  const settlePurchase = (status: Purchase['status']) => {
    const current = isAccountActive(store) ? findPurchase(store.database) : undefined;
    if (current?.receipt === receipt && current.status === 'pending') {
      storePurchase(store, current, status);
    }
  };

  try {
    await requestAccountChange(store, (client) =>
      client.POST('/account/purchases', { body: { productId, receipt } })
    );
  } catch (error) {
    if (hasErrorCode(error, 'invalid_receipt')) settlePurchase('rejected');
    throw error;
  }
  settlePurchase('recorded');
}
