const { defineConfig } = require('@playwright/test');
const path = require('node:path');

const baseConfig = require('../../playwright.config');
const { launchOptions } = require('../support/preview');

const projectDirectory = path.join(__dirname, '../..');

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScenes.js',
  outputDir: path.join(projectDirectory, 'artifacts/playwright-screenshots'),
  use: {
    ...baseConfig.use,
    // Software compositing is faster than an emulated GPU.
    launchOptions: { ...launchOptions, args: [...launchOptions.args, '--disable-gpu'] },
  },
  webServer: baseConfig.webServer.map((server) => ({ ...server, cwd: projectDirectory })),
});
