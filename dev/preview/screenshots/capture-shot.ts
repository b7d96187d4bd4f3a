import type { Page } from '@playwright/test';
import { join } from 'node:path';

import type { ColorScheme } from '@kavua/common/design-tokens';
import { createI18n } from '@/i18n/create-i18n';

import type { DevServer } from '../../test-server';
import { buildLaunchUrl } from '../launch-options';
import { devices } from './devices';
import type { Shot } from './list-shots';
import { createLoginClient } from './logins';
import { createSceneActions } from './scene-actions';

const actionTimeoutMs = 15_000;
const navigationTimeoutMs = 60_000;
const observedEvents = ['pageerror', 'console', 'request', 'response', 'requestfailed'];

export interface CaptureSession {
  server: DevServer;
  previewUrl: string;
  outputDirectory: string;
  now: string;
}

/** Stops the app and undoes what a scene can change, so that the next shot can reuse `page`. */
async function resetPage(page: Page, previewUrl: string): Promise<void> {
  for (const event of observedEvents) page.removeAllListeners(event);
  // A document of the same origin keeps the renderer process, which has compiled the bundle.
  const blankUrl = new URL('blank.html', previewUrl).href;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html' }));
  await page.goto(blankUrl, { timeout: navigationTimeoutMs });
  await page.evaluate(() => localStorage.clear());
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.mouse.up();
}

async function writeScreenshot(page: Page, colorScheme: ColorScheme, path: string): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // The media query fires in the next frame, and React renders the theme before the one after it.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  await page.screenshot({ path });
}

/** Writes the shot's PNGs, also if a step fails. Returns the errors of the steps and the page. */
export async function captureShot(
  page: Page,
  { server, previewUrl, outputDirectory, now }: CaptureSession,
  { name, scene, device, language, colorSchemes }: Shot,
): Promise<string[]> {
  const { viewport, insets } = devices[device];
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: colorSchemes[0] });
  page.setDefaultTimeout(actionTimeoutMs);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    const isNetworkError = message.args().length === 0;
    if (message.type() === 'error' && !isNetworkError) errors.push(message.text());
  });

  try {
    const api = await createLoginClient(server, scene.login ?? 'owner', language);
    const context = {
      ...createSceneActions(page),
      page,
      api,
      server,
      language,
      device,
      t: createI18n(language).t,
    };
    await scene.prepare?.(context);
    const route = typeof scene.route === 'function' ? await scene.route(context) : scene.route;
    const { deniesPermissions } = scene;
    await page.goto(
      buildLaunchUrl(previewUrl, {
        serverUrl: server.url,
        token: api.token,
        language,
        now,
        route,
        deniesPermissions,
      }),
      { timeout: navigationTimeoutMs },
    );
    await context.waitUntilIdle();
    if (scene.steps) {
      await scene.steps(context);
      await context.waitUntilIdle();
    }
  } catch (error) {
    errors.push(String(error));
  }

  for (const colorScheme of colorSchemes) {
    const path = join(outputDirectory, `${name}.${colorScheme}.png`);
    await writeScreenshot(page, colorScheme, path).catch((error) => errors.push(String(error)));
  }
  await resetPage(page, previewUrl);
  await devTools.detach();
  return errors;
}
