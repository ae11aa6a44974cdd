import { execFileSync } from 'node:child_process';

export const API_HOST = 'api.rendeu.example';

/** Sample values for the build settings, so that every conditional plugin runs. */
const BUILD_SETTINGS = {
  API_URL: `https://${API_HOST}`,
  GOOGLE_IOS_CLIENT_ID: 'sample.apps.googleusercontent.com',
  GOOGLE_MAPS_API_KEY: 'sample-maps-key',
};

export function runExpo(projectRoot: string, commandArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectRoot,
    env: { ...process.env, ...BUILD_SETTINGS, CI: 'true', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
