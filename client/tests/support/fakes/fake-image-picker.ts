import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { ImagePicker } from '@/services/device/image-picker';

import { createFakeFile } from './fake-files';

/** Returns a picker in which the user picks the app's icon. */
export function createFakeImagePicker(): jest.Mocked<ImagePicker> {
  const content = readFileSync(resolve(__dirname, '../../../assets/splash-icon.png'));
  const file = createFakeFile(content, { name: 'photo.png', mimeType: 'image/png' });
  return { pickImage: jest.fn().mockResolvedValue({ status: 'picked', file }) };
}
