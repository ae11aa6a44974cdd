import type { Account } from '~/domain/account/account';
import { type Purchase, resolveEntitlement } from '~/domain/account/entitlement';

const NOW = 1000;
const FREE = { plan: 'free', expiresAt: null, isPurchased: false };
const MAX = { plan: 'max', expiresAt: null, isPurchased: true };
const LIFETIME = { productId: 'max_lifetime', expiresAt: null } as const;

function resolve(account: Partial<Account>, purchase?: Partial<Purchase>) {
  return resolveEntitlement(
    { plan: 'free', planExpiresAt: null, proUntil: null, ...account } as Account,
    purchase && {
      productId: 'pro_monthly',
      expiresAt: 2000,
      receipt: '',
      status: 'pending',
      ...purchase,
    },
    NOW
  );
}

test('an account that was never stored is Free', () => {
  expect(resolveEntitlement(undefined, undefined, NOW)).toEqual(FREE);
});

test("the server's Pro holds until its expiry", () => {
  expect(resolve({ plan: 'pro', planExpiresAt: 1001 }).plan).toBe('pro');
  expect(resolve({ plan: 'pro', planExpiresAt: 1000 })).toEqual(FREE);
});

test('referral time gives Pro until proUntil', () => {
  expect(resolve({ proUntil: 3000 })).toEqual({ plan: 'pro', expiresAt: 3000, isPurchased: false });
  expect(resolve({ proUntil: 1000 })).toEqual(FREE);
});

test('Pro ends at the latest of the subscription and the referral time', () => {
  expect(resolve({ plan: 'pro', planExpiresAt: 2000, proUntil: 3000 })).toEqual({
    plan: 'pro',
    expiresAt: 3000,
    isPurchased: true,
  });
});

test('a purchase counts before the server records it', () => {
  expect(resolve({}, {})).toEqual({ plan: 'pro', expiresAt: 2000, isPurchased: true });
});

test('a purchase that the server rejected gives nothing', () => {
  expect(resolve({}, { status: 'rejected' })).toEqual(FREE);
});

test('Max outranks a subscription', () => {
  expect(resolve({ plan: 'pro', planExpiresAt: 2000 }, LIFETIME)).toEqual(MAX);
});

test("a revoked purchase ends the server's copy of it", () => {
  expect(resolve({ plan: 'pro', planExpiresAt: 2000 }, { status: 'revoked' })).toEqual(FREE);
  expect(resolve({ plan: 'max' }, { ...LIFETIME, status: 'revoked' })).toEqual(FREE);
});

test('a revoked purchase leaves a later one from another phone', () => {
  expect(resolve({ plan: 'pro', planExpiresAt: 5000 }, { status: 'revoked' }).expiresAt).toBe(5000);
  expect(resolve({ plan: 'max' }, { status: 'revoked' })).toEqual(MAX);
});
