import type { Language } from '@kavua/common/language';
import { test as baseTest, expect } from '@playwright/test';

import { startDevServer, type DevServer } from '../../../dev/test-server';
import { BookingPage } from './booking-page';
import { TestBusiness } from './test-business';

/** The server's clock at the start of each test: a Tuesday. */
export const now = '2027-01-12T10:55:00+02:00';
const rateLimitExpiry = '2027-01-12T11:55:00+02:00';

export interface TestFixtures {
  language: Language;
  business: TestBusiness;
  bookingPage: BookingPage;
}

export const test = baseTest.extend<TestFixtures, { server: DevServer }>({
  language: ['en', { option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const binaryPath = process.env.KAVUA_DEV_BINARY ?? '';
      const server = await startDevServer({ binaryPath, now, seed: false });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  locale: ({ language }, provide) => provide(language),
  baseURL: ({ server }, provide) => provide(server.url),

  async business({ server, language }, provide) {
    // A worker's tests share one IP address, and the scans at this instant delete its counters.
    await server.setClock(rateLimitExpiry);
    await server.setClock(now);
    await provide(await TestBusiness.create(server, language));
  },

  /** Fails the test on an uncaught exception, a console error or a Content-Security-Policy violation. */
  async bookingPage({ page, business, language }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      const isFailedRequest = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isFailedRequest) errors.push(message.text());
    });
    await provide(new BookingPage(page, business, language));
    expect(errors).toEqual([]);
  },
});

export { expect };
