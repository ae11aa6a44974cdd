const { execFileSync } = require('node:child_process');

const SAMPLE_NOW = '2026-10-21T17:42:00Z';
const PHONE_VIEWPORT = { width: 390, height: 844 };

const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-background-networking', '--disable-component-update'],
};

/**
 * Opens `path` in a phone-sized `page`, in the state that `scenario` describes (see
 * dev/browser/scenario.ts), and hides the simulator's toggle.
 */
async function openPreview(page, path, scenario = {}) {
  await page.addInitScript(
    (scenarioJson) => {
      if (window === window.top && !localStorage.getItem('simulator.clock')) {
        localStorage.setItem('simulator.pendingScenario', scenarioJson);
      }
    },
    JSON.stringify({ now: SAMPLE_NOW, ...scenario })
  );
  await page.goto(path);
  await page.waitForFunction(() => window.simulator && document.querySelector('#root [role]'));
  await page.addStyleTag({ content: '.simulator { display: none }' });
  await page.evaluate(() => document.fonts.ready);
}

/** Navigates inside the running app, without a page load. */
function navigateTo(page, path) {
  return page.evaluate((href) => window.simulator.router.navigate(href), path);
}

module.exports = { launchOptions, navigateTo, openPreview, PHONE_VIEWPORT };
