import { useRef } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * Returns a function that is true when it was already called within `DOUBLE_TAP_MS`. The second tap
 * of a double tap reaches a stale screen, or the control that replaced the first one.
 */
export function useDoubleTapGuard(): () => boolean {
  const isLockedRef = useRef(false);

  return function isDoubleTap() {
    if (isLockedRef.current) return true;
    isLockedRef.current = true;
    setTimeout(() => (isLockedRef.current = false), DOUBLE_TAP_MS);
    return false;
  };
}
