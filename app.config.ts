import type { ExpoConfig } from 'expo/config';

import type { AppConfig } from '~/native/appConfig';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'br.com.rendeu.app';
const BRAND_COLOR = '#fc8019';
const WIDGET_UPDATE_PERIOD_MS = 30 * 60_000;

const LOCATION_TEXTS = {
  'pt-BR': {
    whenInUse:
      'O Rendeu usa sua localização para marcar seu local de trabalho no mapa e detectar chegadas e saídas. Seu trajeto nunca é registrado.',
    always:
      'Com “Sempre”, o Rendeu abre e fecha seus plantões quando você chega e sai do trabalho, mesmo com o app fechado. Seu trajeto nunca é registrado.',
  },
  en: {
    whenInUse:
      'Rendeu uses your location to pin your workplace on the map and to detect arrivals and departures. Your route is never recorded.',
    always:
      'With “Always”, Rendeu opens and closes your shifts when you arrive at and leave work, even while the app is closed. Your route is never recorded.',
  },
};

const { env } = process;

function readApiUrl(): URL | undefined {
  const isReleaseBuild = env.EAS_BUILD === 'true' && env.EAS_BUILD_PROFILE !== 'development';
  if (!env.API_URL && !isReleaseBuild) {
    return undefined;
  }
  if (!env.API_URL?.startsWith('https://')) {
    throw new Error(`API_URL must be an https:// address, received "${env.API_URL ?? ''}"`);
  }
  return new URL(env.API_URL);
}

function createLocaleStrings({ whenInUse, always }: typeof LOCATION_TEXTS.en) {
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: whenInUse,
      NSLocationAlwaysUsageDescription: always,
      NSLocationAlwaysAndWhenInUseUsageDescription: always,
    },
  };
}

/** The plugin refuses to run without an iOS client, and Android needs no plugin. */
function listGoogleSignInPlugins(): Plugins {
  const iosUrlScheme = env.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  return iosUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]] : [];
}

const WIDGET_NAME = 'MonthSummary';
const WIDGET_TITLE = 'Rendeu';
const WIDGET_DESCRIPTION = 'Horas, plantões e valor a receber';

const plugins: Plugins = [
  'expo-router',
  'expo-apple-authentication',
  ...listGoogleSignInPlugins(),
  [
    'expo-localization',
    // The screens read the system language when they mount, so a change must restart the activity.
    { supportedLocales: Object.keys(LOCATION_TEXTS), allowDynamicLocaleChangesAndroid: false },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: LOCATION_TEXTS['pt-BR'].whenInUse,
      locationAlwaysPermission: LOCATION_TEXTS['pt-BR'].always,
      locationAlwaysAndWhenInUsePermission: LOCATION_TEXTS['pt-BR'].always,
      motionUsagePermission: false,
      // SDK 57 refuses to start geofencing on iOS without the location background mode.
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
  './plugins/withAndroidBackupRules',
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 160,
      backgroundColor: '#ffffff',
      dark: { backgroundColor: '#121212' },
    },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APPLICATION_ID}.widgets`,
      groupIdentifier: `group.${APPLICATION_ID}`,
      widgets: [
        {
          name: WIDGET_NAME,
          displayName: WIDGET_TITLE,
          description: WIDGET_DESCRIPTION,
          supportedFamilies: ['systemSmall', 'systemMedium'],
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          name: WIDGET_NAME,
          label: WIDGET_TITLE,
          description: WIDGET_DESCRIPTION,
          minWidth: '110dp',
          minHeight: '110dp',
          targetCellWidth: 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal',
          updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
        },
      ],
    },
  ],
  ['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }],
];

const apiUrl = readApiUrl();

const appConfig: AppConfig = {
  apiUrl: apiUrl?.href.replace(/\/$/, ''),
  googleIosClientId: env.GOOGLE_IOS_CLIENT_ID,
  googleWebClientId: env.GOOGLE_WEB_CLIENT_ID,
  hasGoogleMapsKey: Boolean(env.GOOGLE_MAPS_API_KEY),
  sentryDsn: env.SENTRY_DSN,
};

const config: ExpoConfig = {
  name: 'Rendeu',
  slug: 'rendeu',
  version: '1.0.0',
  scheme: 'rendeu',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    'pt-BR': createLocaleStrings(LOCATION_TEXTS['pt-BR']),
    en: createLocaleStrings(LOCATION_TEXTS.en),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    associatedDomains: apiUrl && [`applinks:${apiUrl.hostname}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // Restoring geofences after a reboot needs it, and expo-task-manager does not declare it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: apiUrl && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: apiUrl.hostname, pathPrefix: '/invite/' }],
      },
    ],
  },
  plugins,
  extra: { ...appConfig, eas: { projectId: env.EAS_PROJECT_ID } },
};

export default config;
