import type { Account, Plan } from '~/domain/account/account';
import type { Instant } from '~/domain/dates';

export const PRODUCT_IDS = ['pro_monthly', 'pro_yearly', 'max_lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/**
 * `pending`: not yet sent to the server with success. `recorded`: the server accepted the receipt.
 * `rejected`: the server refused it. `revoked`: the store no longer reports the purchase.
 */
export const PURCHASE_STATUSES = ['pending', 'recorded', 'rejected', 'revoked'] as const;

/** The latest purchase that this phone's store reported. */
export interface Purchase {
  productId: ProductId;
  expiresAt: Instant | null;
  receipt: string;
  status: (typeof PURCHASE_STATUSES)[number];
}

export interface Entitlement {
  plan: Plan;
  /** Null for Free and Max. */
  expiresAt: Instant | null;
  /** False for Free, and for Pro that comes from referrals alone. */
  isPurchased: boolean;
}

type Grant = Pick<Entitlement, 'plan' | 'expiresAt'>;

function toGrant({ productId, expiresAt }: Purchase): Grant {
  return { plan: productId === 'max_lifetime' ? 'max' : 'pro', expiresAt };
}

function getEnd({ expiresAt }: Grant): number {
  return expiresAt ?? Infinity;
}

function listPurchasedGrants(
  account: Account | undefined,
  purchase: Purchase | undefined
): Grant[] {
  const serverGrants: Grant[] =
    account && account.plan !== 'free'
      ? [{ plan: account.plan, expiresAt: account.planExpiresAt }]
      : [];
  if (!purchase || purchase.status === 'rejected') return serverGrants;

  const storeGrant = toGrant(purchase);
  if (purchase.status !== 'revoked') return [...serverGrants, storeGrant];
  // The server is not told of refunds, so its copy of a revoked purchase is ignored.
  return serverGrants.filter(
    (grant) => grant.plan !== storeGrant.plan || getEnd(grant) > getEnd(storeGrant)
  );
}

/** Combines the last answers of the server and the store. Each one holds until its expiry. */
export function resolveEntitlement(
  account: Account | undefined,
  purchase: Purchase | undefined,
  now: Instant
): Entitlement {
  const grants = listPurchasedGrants(account, purchase).filter((grant) => getEnd(grant) > now);
  if (grants.some((grant) => grant.plan === 'max')) {
    return { plan: 'max', expiresAt: null, isPurchased: true };
  }
  const proEnd = Math.max(account?.proUntil ?? now, ...grants.map(getEnd));
  if (proEnd <= now) return { plan: 'free', expiresAt: null, isPurchased: false };
  return {
    plan: 'pro',
    expiresAt: Number.isFinite(proEnd) ? proEnd : null,
    isPurchased: grants.length > 0,
  };
}

/** Returns the products on offer, in display order. A subscription is changed in the store. */
export function listOfferedProductIds({ plan, isPurchased }: Entitlement): ProductId[] {
  if (plan === 'max') return [];
  return isPurchased ? ['max_lifetime'] : ['pro_yearly', 'pro_monthly', 'max_lifetime'];
}
