const { DOWNGRADED, EMPTY_FREE, EMPTY_MAX } = require('./scenarios');

const freePaywall = { scenario: EMPTY_FREE, path: '/paywall' };

function createPurchaseScene(purchaseOutcome) {
  return {
    ...freePaywall,
    arrange: ({ setFakeState }) => setFakeState('billing', { purchaseOutcome }),
    act: ({ press }) => press(/14.*(dias|trial)$/),
    expectedText: `plans.outcomes.${purchaseOutcome}`,
  };
}

module.exports = {
  'paywall-free': freePaywall,
  'paywall-lifetime-selected': {
    ...freePaywall,
    act: ({ press }) => press('plans.products.max_lifetime.name'),
  },
  'paywall-loading': {
    ...freePaywall,
    isIsolated: true,
    arrange: ({ page }) =>
      page.evaluate(() => {
        window.simulator.billing.getProducts = () => new Promise(() => {});
      }),
  },
  'paywall-store-unavailable': {
    ...freePaywall,
    arrange: ({ setFakeState }) => setFakeState('billing', { isAvailable: false }),
    expectedText: 'plans.paywall.unavailableTitle',
  },
  'paywall-cancelled': createPurchaseScene('cancelled'),
  'paywall-failed': createPurchaseScene('failed'),
  'paywall-nothing-to-restore': {
    ...freePaywall,
    act: ({ press }) => press('plans.paywall.restore'),
    expectedText: 'plans.outcomes.nothingToRestore',
  },
  'paywall-pro': { path: '/paywall' },
  'paywall-max': { scenario: EMPTY_MAX, path: '/paywall' },
  'downgrade-dialog': {
    scenario: DOWNGRADED,
    isIsolated: true,
    path: '/',
    expectedText: 'plans.downgrade.title',
  },
  'reactivation-dialog': {
    scenario: DOWNGRADED,
    isIsolated: true,
    path: '/',
    async act({ press }) {
      await press('plans.downgrade.seePlans');
      await press(/14.*(dias|trial)$/);
    },
    expectedText: 'plans.reactivation.title',
  },
  referrals: { scenario: EMPTY_FREE, path: '/referrals' },
  'referrals-loading': {
    scenario: EMPTY_FREE,
    isIsolated: true,
    path: '/referrals',
    arrange: ({ page }) => page.route('**/account/invite-code', () => {}),
  },
  'referrals-offline': {
    scenario: EMPTY_FREE,
    isIsolated: true,
    path: '/referrals',
    arrange: ({ goOffline }) => goOffline(),
    expectedText: 'account.referrals.loadFailed',
  },
  'referrals-claim-error': {
    scenario: EMPTY_FREE,
    path: '/invite/ABCD2345',
    act: ({ press }) => press('account.referrals.claimSubmit'),
    expectedText: 'account.errors.referral_code_not_found',
  },
};
