import { useEffect, useState } from 'react';

import { usePlatform } from '~/contexts/PlatformContext';
import type { Instant } from '~/domain/dates';

/** Returns the whole seconds left until `deadline` on the app's clock, and never less than 0. */
export function useCountdown(deadline: Instant): number {
  const { clock } = usePlatform().adapters;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const interval = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(interval);
  }, [clock]);

  return Math.max(0, Math.ceil((deadline - now) / 1000));
}
