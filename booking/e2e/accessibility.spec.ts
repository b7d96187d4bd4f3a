import AxeBuilder from '@axe-core/playwright';
import { languages } from '@kavua/common/language';
import type { Page } from '@playwright/test';

import { openScene, sceneNames } from './scenes';
import { expect, test } from './support/fixtures';

const wcagTags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** WCAG requires a page to fit 320 px without horizontal scrolling. */
const phoneViewport = { width: 320, height: 2000 };
const desktopViewport = { width: 1280, height: 2000 };

const variants = [
  { viewport: phoneViewport, colorScheme: 'light' },
  { viewport: phoneViewport, colorScheme: 'dark' },
  { viewport: desktopViewport, colorScheme: 'light' },
] as const;

async function listViolations(page: Page): Promise<string[]> {
  // The default mode opens a second tab for each analysis, which only a page with frames needs.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(wcagTags)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const language of languages) {
  test.describe(language, () => {
    test.use({ language, viewport: phoneViewport });

    for (const sceneName of sceneNames) {
      test(`${sceneName} is accessible`, async ({ page, bookingPage, business }) => {
        await openScene(sceneName, { page, bookingPage, business });

        await expect(bookingPage.getButton(bookingPage.texts.common.privacy)).toBeVisible();
        await expect(bookingPage.getButton(bookingPage.texts.common.accessibility)).toBeVisible();
        for (const { viewport, colorScheme } of variants) {
          await page.setViewportSize(viewport);
          await page.emulateMedia({ colorScheme });
          const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
          const variantName = `${colorScheme} at ${viewport.width} px`;
          expect(await listViolations(page), variantName).toEqual([]);
          expect(pageWidth, variantName).toBe(viewport.width);
        }
      });
    }
  });
}
