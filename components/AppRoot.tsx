import '../global.css';

import { ExpoRoot } from 'expo-router';

import { PlatformContext } from '~/contexts/PlatformContext';
import type { AppPlatform } from '~/types/platformComponents';

const routeContext = require.context('../app', true, /\.tsx$/);

/** The root that every entry point renders. */
export function AppRoot({ platform }: { platform: AppPlatform }) {
  return (
    <PlatformContext value={platform}>
      <ExpoRoot context={routeContext} />
    </PlatformContext>
  );
}
