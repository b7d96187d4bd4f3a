import { chromium, type Browser } from '@playwright/test';
import { join, resolve } from 'node:path';

import { findChromium } from '../../chromium';
import { buildDevServer, startDevServer } from '../../test-server';
import { captureShot, type CaptureSession } from './capture-shot';
import { exportPreview } from './export-preview';
import { listShotBatches, type Shot } from './list-shots';
import { serveDirectory } from './serve-directory';

const now = '2027-01-12T10:55:00+02:00';
const workerCount = 3;
const repositoryDirectory = resolve(__dirname, '../../..');
const outputDirectory = join(repositoryDirectory, 'screenshots');

async function drainQueue(browser: Browser, session: CaptureSession, queue: Shot[]): Promise<void> {
  const page = await browser.newPage({
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    permissions: ['clipboard-write'],
  });
  for (let shot = queue.shift(); shot; shot = queue.shift()) {
    const errors = await captureShot(page, session, shot);
    console.log(`${errors.length > 0 ? 'FAIL' : 'ok  '} screenshots/${shot.name}`);
    for (const error of new Set(errors)) console.error(`     ${error.slice(0, 600)}`);
    if (errors.length > 0) process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  const batches = listShotBatches();
  if (batches.length === 0) throw new Error('no scene matches the filters');

  const [bundleDirectory, binaryPath] = await Promise.all([
    exportPreview(repositoryDirectory),
    buildDevServer(repositoryDirectory),
  ]);
  const previewUrl = `${await serveDirectory(bundleDirectory)}/index.html`;
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none'],
  });

  try {
    // The fixed clock never ends a rate-limit window, so one server cannot take every batch's sign-ups.
    for (const queue of batches) {
      const server = await startDevServer({ binaryPath, now, seed: true });
      const session = { server, previewUrl, outputDirectory, now };
      await Promise.all(
        Array.from({ length: workerCount }, () => drainQueue(browser, session, queue)),
      ).finally(() => server.stop());
    }
  } finally {
    await browser.close();
  }
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
