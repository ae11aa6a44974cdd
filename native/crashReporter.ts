import { captureException, init } from '@sentry/react-native';
import { Platform } from 'react-native';

import { filterCrashEvent } from '~/native/crashEventAllowlist';
import type { CrashReporter } from '~/types/crashReporter';

/** Also reports uncaught errors and unhandled rejections. Without `dsn`, nothing is sent. */
export function initializeCrashReporter(
  dsn: string | undefined,
  appVersion: string
): CrashReporter {
  if (dsn) {
    init({
      dsn,
      release: `rendeu-${Platform.OS}@${appVersion}`,
      // The native SDKs send their own events, which `beforeSend` never sees.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      beforeSend: filterCrashEvent,
    });
  }
  return { reportError: (error) => captureException(error) };
}
