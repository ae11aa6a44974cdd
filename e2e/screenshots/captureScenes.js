const { expect, test } = require('@playwright/test');
const { rmSync } = require('node:fs');

const { captureVariants, OUTPUT_DIRECTORY } = require('./captureVariants');
const { writeContactSheet } = require('./contactSheet');
const { createPagePool } = require('./pagePool');
const { SCENES } = require('./scenes');
const { PHONE_VIEWPORT } = require('../support/preview');

const LANGUAGES = ['pt-BR', 'en'];
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }];

const sceneTest = test.extend({
  pagePool: [({ browser }, provide) => provide(createPagePool(browser)), { scope: 'worker' }],
});

for (const scene of SCENES) {
  sceneTest(scene.name, async ({ browser, pagePool }) => {
    rmSync(`${OUTPUT_DIRECTORY}/${scene.name}`, { recursive: true, force: true });
    const variants = [];
    for (const language of LANGUAGES) {
      let page;
      for (const viewport of VIEWPORTS) {
        // An open sheet keeps its position when the viewport shrinks, so it must open again.
        if (!page || (!scene.isIsolated && (await page.getByRole('dialog').count()) > 0)) {
          page = await pagePool.openScene(scene, language, viewport);
        }
        variants.push(...(await captureVariants(page, scene, language, viewport)));
        expect(await page.pageErrors()).toEqual([]);
      }
    }
    await writeContactSheet(browser, scene.name, variants);
  });
}
