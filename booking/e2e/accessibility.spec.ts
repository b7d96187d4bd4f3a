import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { openScene, sceneNames } from './scenes';
import { expect, test } from './support/fixtures';

const wcagTags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** WCAG requires a page to fit this width without horizontal scrolling. */
const reflowWidth = 320;

async function listViolations(
  page: Page,
  configureRules: (builder: AxeBuilder) => AxeBuilder,
): Promise<string[]> {
  // The default mode opens a second tab for each analysis, which only a page with frames needs.
  const { violations } = await configureRules(new AxeBuilder({ page }).setLegacyMode()).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.use({ language: 'he', viewport: { width: reflowWidth, height: 2000 } });

for (const sceneName of sceneNames) {
  test(`${sceneName} has no WCAG 2.1 AA violation`, async ({ page, bookingPage, business }) => {
    await openScene(sceneName, { page, bookingPage, business });

    expect(await listViolations(page, (builder) => builder.withTags(wcagTags))).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await listViolations(page, (builder) => builder.withRules('color-contrast'))).toEqual(
      [],
    );
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(reflowWidth);
  });
}
