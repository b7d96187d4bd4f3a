import type { Page, ViewportSize } from '@playwright/test';
import { join } from 'node:path';

import { openScene, sceneNames } from './scenes';
import { test } from './support/fixtures';

const outputDirectory = join(__dirname, '../../screenshots/booking');
const viewports = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
  desktop: { width: 1280, height: 800 },
};

/** Grows the viewport to the page's height, so that the action bar covers nothing, except for a dialog. */
async function fitViewport(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  if (await page.getByRole('dialog').isVisible()) return;
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...viewport, height });
}

for (const sceneName of sceneNames) {
  test(sceneName, async ({ page, bookingPage, business, language }) => {
    await openScene(sceneName, { page, bookingPage, business });
    await page.mouse.move(0, 0);

    for (const [viewportName, viewport] of Object.entries(viewports)) {
      await fitViewport(page, viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        const fileName = `${sceneName}.${language}.${colorScheme}.${viewportName}.png`;
        await page.screenshot({ path: join(outputDirectory, fileName), caret: 'initial' });
      }
    }
  });
}
