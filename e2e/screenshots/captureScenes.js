const { expect, test } = require('@playwright/test');
const { rmSync } = require('node:fs');

const { captureVariants, LANGUAGES, OUTPUT_DIRECTORY } = require('./captureVariants');
const { writeContactSheet } = require('./contactSheet');
const { createPagePool } = require('./pagePool');
const { SCENES } = require('./scenes');

const sceneTest = test.extend({
  pagePool: [({ browser }, provide) => provide(createPagePool(browser)), { scope: 'worker' }],
});

for (const scene of SCENES) {
  sceneTest(scene.name, async ({ browser, pagePool }) => {
    rmSync(`${OUTPUT_DIRECTORY}/${scene.name}`, { recursive: true, force: true });
    const variants = [];
    for (const language of LANGUAGES) {
      const page = await pagePool.openScene(scene, language);
      variants.push(...(await captureVariants(page, scene, language)));
      expect((await page.pageErrors()).map(({ message }) => message)).toEqual([]);
    }
    await writeContactSheet(browser, scene.name, variants);
  });
}
