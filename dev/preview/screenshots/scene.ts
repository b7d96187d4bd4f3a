import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@kavua/common/language';

import type { StartRoute } from '../../app-launch';
import type { ApiClient } from '../../test-api';
import type { DevServer } from '../../test-server';
import type { DeviceName } from './devices';

/**
 * `owner`, `reception` and `staff` belong to the demo salon of the screenshot's language, which all
 * scenes share and none may change. The others are created for each screenshot.
 */
export type Login =
  'owner' | 'reception' | 'staff' | 'emptyBusiness' | 'inSetup' | 'noBusiness' | 'signedOut';

/** A request's URL path, or a pattern for it. */
export type PathPattern = string | RegExp;

export interface SceneActions {
  /** Clicks the last visible button, tab or switch whose accessible name contains `name`. */
  tap: (name: string | RegExp) => Promise<void>;
  /** Replaces the text of the field with this label. */
  fill: (label: string, text: string) => Promise<void>;
  /** Never answers the matching requests, for a loading or saving state. */
  hangRequests: (path: PathPattern) => Promise<void>;
  /** Answers the matching requests with status 500, for an error state. */
  failRequests: (path: PathPattern) => Promise<void>;
  goOffline: () => Promise<void>;
  /** Waits until the PDF viewer has drawn a page. */
  waitForPdf: () => Promise<void>;
  /** Waits until no request is pending and the page has stopped changing. */
  waitUntilIdle: () => Promise<void>;
}

export interface SceneContext extends SceneActions {
  page: Page;
  /** Calls the API as the scene's login. */
  api: ApiClient;
  server: DevServer;
  t: TFunction;
  language: Language;
  device: DeviceName;
}

/** One screen in one state. */
export interface Scene {
  name: string;
  /** Defaults to `owner`. */
  login?: Login;
  /** Defaults to `defaultDevices`. */
  devices?: DeviceName[];
  /** Makes the stand-ins deny the camera, contacts and microphone. */
  deniesPermissions?: boolean;
  /** Runs before the app loads. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  route?: StartRoute | ((context: SceneContext) => Promise<StartRoute>);
  /** Runs after the app has loaded and before the capture. */
  steps?: (context: SceneContext) => Promise<unknown>;
}
