import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '~/components/AppRoot';
import { createNativePlatform } from '~/native';
import { getReleaseApiUrl } from '~/native/appConfig';
import { defineGeofenceTask } from '~/native/geofenceTask';
import { unavailableBilling } from '~/native/unavailableBilling';

const platform = createNativePlatform(getReleaseApiUrl(), unavailableBilling);

// A geofence event starts the app without rendering it, so the task is defined here.
defineGeofenceTask(platform.adapters);
registerRootComponent(() => createElement(AppRoot, { platform }));
