const { defineConfig } = require('@playwright/test');

const { MYSQL_DSN } = require('./e2e/support/database');
const { launchOptions, PHONE_VIEWPORT } = require('./e2e/support/preview');

const API_ADDRESS = '127.0.0.1:18080';
const PREVIEW_PORT = 18081;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: 'artifacts/playwright',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: PREVIEW_URL,
          localStorage: [{ name: 'simulator.apiUrl', value: `http://${API_ADDRESS}` }],
        },
      ],
    },
  },
  webServer: [
    {
      command: 'go -C server run ./dev',
      url: `http://${API_ADDRESS}/readyz`,
      timeout: 600_000,
      env: {
        HTTP_ADDRESS: API_ADDRESS,
        MYSQL_DSN,
      },
    },
    {
      command: `npx sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});
