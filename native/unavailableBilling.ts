import type { Billing } from '~/types/billing';

/** The release has no store billing library, so it sells nothing and ends no entitlement. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  currentEntitlement: async () => ({ status: 'unavailable' }),
};
