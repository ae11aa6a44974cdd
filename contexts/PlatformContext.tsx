import { createContext } from 'react';

import { useRequiredContext } from '~/hooks/useRequiredContext';
import type { AppPlatform } from '~/types/platformComponents';

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
