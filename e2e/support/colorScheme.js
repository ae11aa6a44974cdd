const { expect } = require('@playwright/test');

const BACKGROUND_COLORS = { light: 'rgb(255, 255, 255)', dark: 'rgb(18, 18, 18)' };
const COLOR_SCHEMES = Object.keys(BACKGROUND_COLORS);
const RENDER_TIMEOUT_MS = 3000;

/** Resolves once the app shows `colorScheme`. */
async function setColorScheme(page, colorScheme) {
  const background = page.locator('#root .bg-background').first();
  const applyScheme = async (scheme) => {
    await page.emulateMedia({ colorScheme: scheme });
    await expect(background).toHaveCSS('background-color', BACKGROUND_COLORS[scheme], {
      timeout: RENDER_TIMEOUT_MS,
    });
  };

  // react-native-web can miss a change. Switching back makes the next attempt a change again.
  await expect(() =>
    applyScheme(colorScheme).catch(async (error) => {
      await applyScheme(COLOR_SCHEMES.find((scheme) => scheme !== colorScheme));
      await page.evaluate(() => new Promise(requestAnimationFrame));
      throw error;
    })
  ).toPass();
}

module.exports = { COLOR_SCHEMES, setColorScheme };
