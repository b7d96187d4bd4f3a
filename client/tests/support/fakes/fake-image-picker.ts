import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { LocalFile } from '@/services/device/files';
import type { ImagePicker } from '@/services/device/image-picker';

import { createFakeFile } from './fake-files';

/** Returns the app's icon. */
export function createFakeImage(): LocalFile {
  const content = readFileSync(resolve(__dirname, '../../../assets/splash-icon.png'));
  return createFakeFile(content, { name: 'photo.png', mimeType: 'image/png' });
}

/** Returns a picker in which the user picks `createFakeImage()`. */
export function createFakeImagePicker(): jest.Mocked<ImagePicker> {
  return {
    pickImage: jest.fn().mockResolvedValue({ status: 'picked', file: createFakeImage() }),
    recoverImage: jest.fn().mockResolvedValue(undefined),
  };
}
