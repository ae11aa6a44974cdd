import { createStateStore } from '~/dev/stateStore';
import type { StateStorage } from '~/dev/stateStore';
import type { ProductId } from '~/domain/account/entitlement';
import { DAY_MS } from '~/domain/dates';
import type { Instant } from '~/domain/dates';
import type { Billing, EntitlementResult, Product, StoreEntitlement } from '~/types/billing';
import type { Clock } from '~/types/platform';

const PRODUCTS: Product[] = [
  { id: 'pro_monthly', displayPrice: 'R$ 19,90', trialDayCount: 14 },
  { id: 'pro_yearly', displayPrice: 'R$ 159,90', trialDayCount: 14 },
  { id: 'max_lifetime', displayPrice: 'R$ 399,90', trialDayCount: 0 },
];

const TERM_DAY_COUNTS = { pro_monthly: 30, pro_yearly: 365, max_lifetime: null };

interface BillingState {
  isAvailable: boolean;
  purchaseOutcome: 'purchased' | 'cancelled' | 'failed';
  entitlement: StoreEntitlement | null;
}

/** The receipt has the format that the development server's verifier accepts. */
function createEntitlement(productId: ProductId, expiresAt: Instant | null): StoreEntitlement {
  const receipt = JSON.stringify({
    productId,
    expiresAt: expiresAt === null ? null : new Date(expiresAt).toISOString(),
  });
  return { productId, expiresAt, receipt };
}

export function createFakeBilling(clock: Clock, storage?: StateStorage) {
  const store = createStateStore<BillingState>(
    'billing',
    { isAvailable: true, purchaseOutcome: 'purchased', entitlement: null },
    storage
  );

  function grant(productId: ProductId): StoreEntitlement {
    const dayCount = TERM_DAY_COUNTS[productId];
    const expiresAt = dayCount === null ? null : clock.now() + dayCount * DAY_MS;
    const entitlement = createEntitlement(productId, expiresAt);
    store.setState({ entitlement });
    return entitlement;
  }

  async function currentEntitlement(): Promise<EntitlementResult> {
    const { isAvailable, entitlement } = store.getState();
    if (!isAvailable) {
      return { status: 'unavailable' };
    }
    return entitlement && (entitlement.expiresAt ?? Infinity) > clock.now()
      ? { status: 'active', entitlement }
      : { status: 'none' };
  }

  const billing: Billing = {
    getProducts: async () => (store.getState().isAvailable ? PRODUCTS : []),
    async purchase(productId) {
      const { isAvailable, purchaseOutcome } = store.getState();
      if (!isAvailable) {
        return { status: 'unavailable' };
      }
      return purchaseOutcome === 'purchased'
        ? { status: 'purchased', entitlement: grant(productId) }
        : { status: purchaseOutcome };
    },
    restore: currentEntitlement,
    currentEntitlement,
  };

  return { ...store, ...billing, grant, expire: () => store.setState({ entitlement: null }) };
}
