import type { ImagePicker } from '@/services/device/image-picker';

import { previewFiles } from './preview-files';

export function createPreviewImagePicker(hasPermission: boolean): ImagePicker {
  return {
    pickImage: async (origin) => {
      if (origin === 'camera' && !hasPermission) return { status: 'denied' };
      const file = await previewFiles.pickDocument(['image/*']);
      return file ? { status: 'picked', file } : { status: 'cancelled' };
    },
    recoverImage: async () => undefined,
  };
}
