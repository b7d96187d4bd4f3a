import { createRequiredContext } from '@/hooks/create-required-context';
import type { DeviceServices } from '@/services/device/device-services';

/** The dependencies that an entry point passes to the app. */
export interface Environment {
  device: DeviceServices;
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
}

export const [EnvironmentContext, useEnvironment] =
  createRequiredContext<Environment>('EnvironmentContext');
