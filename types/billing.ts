import type { ProductId } from '~/domain/account/entitlement';
import type { Instant } from '~/domain/dates';

export interface Product {
  id: ProductId;
  /** The price as the store formats it. */
  displayPrice: string;
  trialDayCount: number;
}

export interface StoreEntitlement {
  productId: ProductId;
  /** Null for the lifetime product. */
  expiresAt: Instant | null;
  /** Opaque proof of purchase for the server's verifier. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'cancelled' | 'failed' | 'unavailable' };

/** `unavailable` is not a definite answer and never ends an entitlement. */
export type EntitlementResult =
  { status: 'active'; entitlement: StoreEntitlement } | { status: 'none' | 'unavailable' };

export interface Billing {
  /** Resolves to an empty list when the store is unavailable. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  restore(): Promise<EntitlementResult>;
  currentEntitlement(): Promise<EntitlementResult>;
}
