const { createDriver } = require('./driver');
const { navigateTo, openPreview } = require('../support/preview');

/** The stand-ins that a scene may change without `isIsolated`. */
const RESTORED_FAKES = ['billing', 'files', 'geofencing', 'network', 'notifier'];

function readFakeStates(page) {
  return page.evaluate(
    (names) => names.map((name) => [name, window.simulator[name].getState()]),
    RESTORED_FAKES
  );
}

/** Returns the app to its state at launch, in `language`. */
async function resetApp(page, fakeStates, language, viewport) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.setViewportSize(viewport);
  const previousRoot = await page.$('#root [role]');
  await page.evaluate(
    ([states, languageTag]) => {
      states.forEach(([name, state]) => window.simulator[name].setState(state));
      window.simulator.device.setState({ languageTag });
      window.history.replaceState(null, '', '/');
      window.simulator.remount();
    },
    [fakeStates, language]
  );
  await page.waitForFunction(
    (element) => !element.isConnected && document.querySelector('#root [role]'),
    previousRoot
  );
}

/** Keeps one page per scenario, because loading and seeding cost more than capturing. */
function createPagePool(browser) {
  const sharedPages = new Map();
  let isolatedPage;

  async function openPage(scenario, language, viewport) {
    const context = await browser.newContext({ locale: language, viewport });
    const page = await context.newPage();
    await openPreview(page, '/', scenario);
    return page;
  }

  async function acquirePage({ scenario, isIsolated }, language, viewport) {
    await isolatedPage?.context().close();
    isolatedPage = isIsolated ? await openPage(scenario, language, viewport) : undefined;
    if (isolatedPage) return isolatedPage;

    if (sharedPages.has(scenario)) {
      const { page, fakeStates } = sharedPages.get(scenario);
      await resetApp(page, fakeStates, language, viewport);
      return page;
    }
    const page = await openPage(scenario, language, viewport);
    sharedPages.set(scenario, { page, fakeStates: await readFakeStates(page) });
    return page;
  }

  async function openScene(scene, language, viewport) {
    const page = await acquirePage(scene, language, viewport);
    const driver = createDriver(page, language);
    await scene.arrange?.(driver);
    await navigateTo(page, scene.path);
    await scene.act?.(driver);
    if (scene.expectedText) await driver.waitForText(scene.expectedText);
    return page;
  }

  return { openScene };
}

module.exports = { createPagePool };
