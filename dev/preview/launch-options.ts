import type { Language } from '@kavua/common/language';

import type { StartRoute } from '../app-launch';

/** How the preview starts. It is passed as JSON in the `launch` query parameter. */
export interface LaunchOptions {
  serverUrl?: string;
  token?: string;
  language?: Language;
  /** Fixes the device's clock at this RFC 3339 instant. */
  now?: string;
  route?: StartRoute;
  /** Makes the stand-ins deny the camera, contacts and microphone. */
  deniesPermissions?: boolean;
}

export function readLaunchOptions(url: string): LaunchOptions {
  return JSON.parse(new URL(url).searchParams.get('launch') ?? '{}');
}

export function buildLaunchUrl(previewUrl: string, options: LaunchOptions): string {
  return `${previewUrl}?launch=${encodeURIComponent(JSON.stringify(options))}`;
}
