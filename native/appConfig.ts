import Constants from 'expo-constants';

/** The build settings that app.config.ts reads from the environment. */
export interface AppConfig {
  apiUrl?: string;
  googleIosClientId?: string;
  googleWebClientId?: string;
  hasGoogleMapsKey?: boolean;
  sentryDsn?: string;
}

export function getAppConfig(): AppConfig {
  return Constants.expoConfig?.extra ?? {};
}

export function getReleaseApiUrl(): string {
  const { apiUrl } = getAppConfig();
  if (!apiUrl?.startsWith('https://')) {
    throw new Error('This build has no https:// API address. Set API_URL and build it again.');
  }
  return apiUrl;
}
