// Renders the app's icons from the logo. Run with `npx tsx scripts/drawIcons.ts`.
import { chromium } from '@playwright/test';

import { THEME_COLORS } from '~/constants/colors';
import { LOGO_PATHS } from '~/constants/logo';

const { primary, onPrimary, onInverse } = THEME_COLORS.light;

const drawHands = (color: string) =>
  `<path d="${LOGO_PATHS.clockHands}" fill="none" stroke="${color}" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>`;
const drawTile = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${primary}"/>`;
const scaleFromCenter = (scale: number, content: string) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${content}</g>`;

const pin = `<path d="${LOGO_PATHS.pin}" fill="${onInverse}"/>`;
const mark = pin + drawHands(onPrimary);
const silhouette = `<mask id="mark">${pin}${drawHands('black')}</mask><rect width="100" height="100" fill="white" mask="url(#mark)"/>`;

// Android crops the adaptive icon and the splash icon to a circle of two thirds of their size.
const ICONS = [
  { name: 'icon', size: 1024, content: drawTile(0) + mark },
  { name: 'adaptive-icon', size: 1024, content: scaleFromCenter(0.66, mark) },
  { name: 'splash-icon', size: 1024, content: scaleFromCenter(0.7, drawTile(24) + mark) },
  { name: 'notification-icon', size: 96, content: scaleFromCenter(1.35, silhouette) },
];

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  for (const { name, size, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${content}</svg>`
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

drawIcons();
