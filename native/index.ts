import { getAppConfig } from '~/native/appConfig';
import { clock } from '~/native/clock';
import { initializeCrashReporter } from '~/native/crashReporter';
import { deleteDatabase, openDatabase } from '~/native/database';
import { DateTimePicker } from '~/native/DateTimePicker';
import { device } from '~/native/device';
import { deviceStore } from '~/native/deviceStore';
import { DocumentPreview } from '~/native/DocumentPreview';
import { files } from '~/native/files';
import { geofencing } from '~/native/geofencing';
import { identityProviders } from '~/native/identityProviders';
import { MapPicker } from '~/native/MapPicker';
import { createNetwork } from '~/native/network';
import { notifier } from '~/native/notifier';
import { ProviderButton } from '~/native/ProviderButton';
import { random } from '~/native/random';
import { createTokenStore } from '~/native/tokenStore';
import { initializeWidget } from '~/native/widget';
import type { Billing } from '~/types/billing';
import type { AppPlatform } from '~/types/platformComponents';

/** Must run while the entry file loads, because it registers the widget's headless handler. */
export function createNativePlatform(apiUrl: string, billing: Billing): AppPlatform {
  return {
    adapters: {
      crashReporter: initializeCrashReporter(getAppConfig().sentryDsn, device.appVersion),
      openDatabase,
      deleteDatabase,
      billing,
      clock,
      device,
      deviceStore,
      files,
      geofencing,
      identityProviders,
      network: createNetwork(apiUrl),
      notifier,
      random,
      tokenStore: createTokenStore(deviceStore, random),
      widget: initializeWidget({ clock, device, deviceStore }),
    },
    components: { DateTimePicker, DocumentPreview, MapPicker, ProviderButton },
  };
}
