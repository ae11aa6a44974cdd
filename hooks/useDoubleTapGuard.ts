import { useAccountStore } from '~/contexts/AccountStoreContext';
import type { AccountStore } from '~/services/accountStore';

export const DOUBLE_TAP_MS = 400;

const lockedStores = new WeakSet<AccountStore>();

/**
 * The second tap of a double tap reaches a stale screen, or the control that replaced the first
 * one. `isDoubleTap` is true for `DOUBLE_TAP_MS` after any component calls `recordTap`.
 */
export function useDoubleTapGuard() {
  const store = useAccountStore();

  function recordTap() {
    lockedStores.add(store);
    setTimeout(() => lockedStores.delete(store), DOUBLE_TAP_MS);
  }

  return { recordTap, isDoubleTap: () => lockedStores.has(store) };
}
