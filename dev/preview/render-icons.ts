import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { findChromium } from '../chromium';

const assetsDirectory = resolve(__dirname, '../../client/assets');

const variants = [
  { fileName: 'icon.png', size: 1024, css: '' },
  { fileName: 'splash-icon.png', size: 512, css: '#background { rx: 230px }' },
  // Android crops an adaptive icon to the middle two thirds.
  {
    fileName: 'adaptive-icon.png',
    size: 1024,
    css: '#background { display: none } #mark { scale: 0.66; transform-origin: center }',
  },
];

/** Renders `icon.svg` to the PNG files that `app.json` names. */
async function main(): Promise<void> {
  const svg = readFileSync(join(assetsDirectory, 'icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, css } of variants) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: join(assetsDirectory, fileName), omitBackground: true });
  }
  await browser.close();
}

void main();
