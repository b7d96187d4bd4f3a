import { expect, type Page, type Request } from '@playwright/test';

import type { PathPattern, SceneActions } from './scene';

const idlePollIntervalMs = 120;
const idleTimeoutMs = 30_000;
const maxBlankScreenshotBytes = 15_000;
const pdfRenderTimeoutMs = 30_000;

function matchPath(pattern: PathPattern): (url: URL) => boolean {
  return ({ pathname }) =>
    typeof pattern === 'string' ? pathname === pattern : pattern.test(pathname);
}

export function createSceneActions(page: Page): SceneActions {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('response', (response) => pendingRequests.delete(response.request()));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function waitUntilIdle(): Promise<void> {
    let previousText = '';
    let idlePollCount = 0;

    async function countIdlePolls(): Promise<number> {
      const text = await page.locator('body').innerText();
      const isIdle = pendingRequests.size === 0 && text !== '' && text === previousText;
      previousText = text;
      idlePollCount = isIdle ? idlePollCount + 1 : 0;
      return idlePollCount;
    }

    await expect
      .poll(countIdlePolls, {
        message: 'the page did not become idle',
        intervals: [idlePollIntervalMs],
        timeout: idleTimeoutMs,
      })
      .toBeGreaterThan(1);
  }

  return {
    waitUntilIdle,
    tap: async (name) => {
      const controls = page
        .getByRole('button', { name })
        .or(page.getByRole('tab', { name }))
        .or(page.getByRole('switch', { name }));
      await controls.last().click();
      await waitUntilIdle();
    },
    fill: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    hangRequests: async (path) => {
      await page.route(matchPath(path), (route) => pendingRequests.delete(route.request()));
    },
    failRequests: async (path) => {
      await page.route(matchPath(path), (route) => route.fulfill({ status: 500 }));
    },
    goOffline: () => page.context().setOffline(true),
    // The browser's PDF viewer has no event for a rendered page, so this polls its screenshot.
    waitForPdf: () =>
      expect
        .poll(async () => (await page.getByTitle('PDF').screenshot()).length, {
          timeout: pdfRenderTimeoutMs,
        })
        .toBeGreaterThan(maxBlankScreenshotBytes),
  };
}
