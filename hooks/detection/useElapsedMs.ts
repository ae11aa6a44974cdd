import { useEffect, useState } from 'react';

import { usePlatform } from '~/contexts/PlatformContext';
import type { Instant } from '~/domain/dates';

const TICK_MS = 1000;

/** Re-renders the calling component every second. */
export function useElapsedMs(start: Instant): number {
  const { clock } = usePlatform().adapters;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const interval = setInterval(() => setNow(clock.now()), TICK_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return Math.max(0, now - start);
}
