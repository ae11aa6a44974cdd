import { useEffect, useState } from 'react';

import { usePlatform } from '~/contexts/PlatformContext';
import type { Instant } from '~/domain/dates';

const TICK_MS = 1000;

/** Returns the time on the app's clock, and re-renders the calling component every second. */
export function useNow(): Instant {
  const { clock } = usePlatform().adapters;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const interval = setInterval(() => setNow(clock.now()), TICK_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return now;
}
