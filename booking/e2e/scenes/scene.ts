import type { Page } from '@playwright/test';

import type { BookingPage } from '../support/booking-page';
import type { TestBusiness } from '../support/test-business';

export interface SceneContext {
  page: Page;
  bookingPage: BookingPage;
  business: TestBusiness;
}

/** Each function brings the page into the state that its key names. */
export type Scenes = Record<string, (context: SceneContext) => Promise<unknown>>;
