import type { DeviceServices } from '@/services/device/device-services';
import { useEnvironment } from '@/services/environment';

export function useDevice(): DeviceServices {
  return useEnvironment().device;
}
