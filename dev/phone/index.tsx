import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { AppRoot } from '~/components/AppRoot';
import { createFakeBilling } from '~/dev/fakeBilling';
import { createNativePlatform } from '~/native';
import { clock } from '~/native/clock';
import { defineGeofenceTask } from '~/native/geofenceTask';

// By default, the development server runs on the computer that serves this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl = process.env.EXPO_PUBLIC_DEV_API_URL ?? `http://${metroHost}:8080`;
const platform = createNativePlatform(apiUrl, createFakeBilling(clock));

defineGeofenceTask(platform.adapters);
registerRootComponent(() => <AppRoot platform={platform} />);
