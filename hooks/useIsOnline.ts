import { useEffect, useState } from 'react';

import { usePlatform } from '~/contexts/PlatformContext';

export function useIsOnline(): boolean {
  const { network } = usePlatform().adapters;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
