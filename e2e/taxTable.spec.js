const { expect, test } = require('@playwright/test');
const { execFileSync } = require('node:child_process');
const { writeFileSync } = require('node:fs');

const { MYSQL_DSN } = require('./support/database');
const { openPreview } = require('./support/preview');
const shippedTable = require('../server/taxtables/2026-01-01.json');

// The table stays in the database, so it precedes the dates of every other spec.
const TABLE = { ...shippedTable, version: 'e2e', validFrom: '2010-01-01', annual: undefined };
const SERVER_CACHE_TIMEOUT_MS = 60_000;

test('a table that the operator imports reaches the app', async ({ page }, testInfo) => {
  const filePath = testInfo.outputPath('table.json');
  writeFileSync(filePath, JSON.stringify(TABLE));
  await openPreview(page, '/settings', { plan: 'free' });
  await expect(page.getByText('In force since 1 Jan 2026')).toBeVisible();
  const apiUrl = await page.evaluate(() => window.simulator.network.apiUrl);
  const listTables = async () => (await page.request.get(`${apiUrl}/tax-tables`)).json();

  execFileSync('go', ['-C', 'server', 'run', './cmd/rendeu-server', 'import-tax-table', filePath], {
    env: { ...process.env, MYSQL_DSN },
  });
  await expect
    .poll(listTables, { timeout: SERVER_CACHE_TIMEOUT_MS })
    .toContainEqual(expect.objectContaining({ version: 'e2e' }));
  await page.evaluate(() => {
    window.simulator.clock.setNow('2010-01-15T12:00:00Z');
    window.simulator.device.enterForeground();
  });

  await expect(page.getByText('In force since 1 Jan 2010')).toBeVisible();
});
