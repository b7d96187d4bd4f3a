import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { LocalFile } from '../files';
import type { ImagePicker } from '../image-picker';
import { ensurePermission } from './ensure-permission';

const jpegQuality = 0.85;

async function resizeImage(
  { uri, width, height }: ImagePickerAsset,
  maxDimension: number,
): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxDimension) {
    context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
  // Both hold a native bitmap until they are garbage-collected.
  context.release();
  image.release();
  return { uri: result.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

export const nativeImagePicker: ImagePicker = {
  // The system's gallery picker needs no permission.
  pickImage: async (origin, maxDimension) => {
    if (
      origin === 'camera' &&
      !(await ensurePermission(getCameraPermissionsAsync, requestCameraPermissionsAsync))
    ) {
      return { status: 'denied' };
    }
    const result = await (origin === 'camera' ? launchCameraAsync() : launchImageLibraryAsync());
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', file: await resizeImage(result.assets[0], maxDimension) };
  },
  recoverImage: async (maxDimension) => {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset && resizeImage(asset, maxDimension);
  },
};
