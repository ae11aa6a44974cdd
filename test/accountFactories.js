import { saveAccount } from '~/database/queries/account';
import { DAY_MS } from '~/domain/dates';

/** An account as the API returns it. */
export function buildApiAccount(overrides = {}) {
  return {
    id: 'test-account',
    email: 'dev@example.com',
    plan: 'free',
    planExpiresAt: null,
    proUntil: null,
    inviteCode: null,
    inviteUrl: null,
    creditedReferralCount: 0,
    canClaimReferral: false,
    createdAt: '2026-10-01T11:00:00Z',
    ...overrides,
  };
}

/** Stores the account with `plan`. Pro expires 365 days after `now`. */
export function setTestPlan({ database, now }, plan, overrides = {}) {
  const account = buildApiAccount({ plan });
  saveAccount(database, {
    ...account,
    planExpiresAt: plan === 'pro' ? now + 365 * DAY_MS : null,
    createdAt: Date.parse(account.createdAt),
    ...overrides,
  });
}
