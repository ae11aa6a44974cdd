import { startTransition, useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 500;

/** Becomes true shortly after mount, in a background render that any tap interrupts. */
export function useIsLaunchSettled(): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsSettled(true)), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
