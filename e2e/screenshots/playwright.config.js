const { defineConfig } = require('@playwright/test');
const path = require('node:path');

const baseConfig = require('../../playwright.config');

const projectDirectory = path.join(__dirname, '../..');

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScenes.js',
  outputDir: path.join(projectDirectory, 'artifacts/playwright-screenshots'),
  webServer: baseConfig.webServer.map((server) => ({ ...server, cwd: projectDirectory })),
});
