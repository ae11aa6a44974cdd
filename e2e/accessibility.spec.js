const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');

const { COLOR_SCHEMES, setColorScheme } = require('./support/colorScheme');
const { openPreview } = require('./support/preview');
const { listRoutes } = require('./support/routes');

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // The document preview's sandbox runs no script, axe's included.
    .exclude('iframe')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const { route, path, isSignedOut } of listRoutes()) {
  test(`${route} renders without errors or serious violations, light and dark`, async ({
    page,
  }) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await openPreview(page, path, isSignedOut ? {} : { plan: 'pro', data: 'physician' });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByText('Page not found')).toHaveCount(route === '/+not-found' ? 1 : 0);

    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
    expect(pageErrors).toEqual([]);
    expect(await page.evaluate(() => window.simulator.crashReporter.getState().errors)).toEqual([]);
  });
}
