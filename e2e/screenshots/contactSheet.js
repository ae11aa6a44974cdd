const { readFileSync } = require('node:fs');

const { OUTPUT_DIRECTORY } = require('./captureVariants');

const STYLE = `
  body { display: flex; gap: 12px; width: max-content; margin: 0; padding: 12px; }
  body { background: #c9cdd8; font: 18px sans-serif; }
  figure { margin: 0; }
  div { position: relative; }
  img { display: block; }
  hr { position: absolute; left: -6px; width: 12px; margin: 0; border: 2px solid magenta; }`;

/** A mark on the left edge shows the height of the phone's screen. */
function renderVariant({ name, filePath, viewport }) {
  return `<figure>
    <figcaption>${name}</figcaption>
    <div>
      <img src="data:image/png;base64,${readFileSync(filePath, 'base64')}">
      <hr style="top: ${viewport.height}px">
    </div>
  </figure>`;
}

/** Writes `variants` side by side into one picture. */
async function writeContactSheet(browser, sceneName, variants) {
  const page = await browser.newPage();
  await page.setContent(`<style>${STYLE}</style>${variants.map(renderVariant).join('')}`);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/contact-sheets/${sceneName}.png`,
    fullPage: true,
  });
  await page.close();
}

module.exports = { writeContactSheet };
