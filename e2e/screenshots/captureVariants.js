const { COLOR_SCHEMES, setColorScheme } = require('../support/colorScheme');

const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const MAX_FULL_HEIGHT = 4000;
const QUIET_PERIOD_MS = 100;

/** Resolves when no heading or button has moved for `QUIET_PERIOD_MS`. */
function waitForStableLayout(page) {
  return page.evaluate(async (quietPeriodMs) => {
    const readLayout = () =>
      [...document.querySelectorAll('[role=heading], [role=button]')]
        .map((element) => Math.round(element.getBoundingClientRect().top))
        .join();
    let layout;
    do {
      layout = readLayout();
      await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
      await new Promise(requestAnimationFrame);
    } while (layout !== readLayout());
  }, QUIET_PERIOD_MS);
}

/** Returns the height that scrolling hides, in the topmost sheet or dialog if one is open. */
function measureHiddenHeight(page) {
  return page.evaluate(() => {
    const layer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
    const hiddenHeights = [...layer.querySelectorAll('div')]
      .filter((element) => element.scrollHeight > element.clientHeight)
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

/** Returns the height that shows all content. Some layouts grow with it, so it is measured twice. */
async function growViewport(page, { width, height }, knownHiddenHeight) {
  if (knownHiddenHeight !== undefined) return height + knownHiddenHeight;
  const fullHeight = Math.min(height + (await measureHiddenHeight(page)), MAX_FULL_HEIGHT);
  if (fullHeight === height) return height;
  await page.setViewportSize({ width, height: fullHeight });
  await waitForStableLayout(page);
  return Math.min(fullHeight + (await measureHiddenHeight(page)), MAX_FULL_HEIGHT);
}

async function captureColorSchemes(page, viewport, getFilePath) {
  await page.setViewportSize(viewport);
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await waitForStableLayout(page);
    await page.screenshot({ path: getFilePath(colorScheme) });
  }
}

/**
 * Captures `page` in each colour scheme. Content that scrolls gets a second picture, `-full`, in a
 * viewport tall enough to hold it. Returns the tallest picture of each variant.
 */
async function captureVariants(page, scene, language, viewport) {
  const getName = (colorScheme) => `${language}-${colorScheme}-${viewport.width}`;
  const getFilePath = (colorScheme, suffix = '') =>
    `${OUTPUT_DIRECTORY}/${scene.name}/${getName(colorScheme)}${suffix}.png`;

  await captureColorSchemes(page, viewport, getFilePath);
  const height = await growViewport(page, viewport, scene.hiddenHeight);
  const suffix = height > viewport.height ? '-full' : '';
  if (suffix) {
    await captureColorSchemes(page, { ...viewport, height }, (colorScheme) =>
      getFilePath(colorScheme, suffix)
    );
  }
  return COLOR_SCHEMES.map((colorScheme) => ({
    name: getName(colorScheme),
    filePath: getFilePath(colorScheme, suffix),
    viewport,
  }));
}

module.exports = { captureVariants, OUTPUT_DIRECTORY };
