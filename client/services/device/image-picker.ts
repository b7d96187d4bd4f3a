import type { LocalFile } from './files';

export type ImageOrigin = 'camera' | 'gallery';

export type ImagePickResult =
  { status: 'picked'; file: LocalFile } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  /** Returns a JPEG whose longer side is at most `maxDimension` pixels. */
  pickImage: (origin: ImageOrigin, maxDimension: number) => Promise<ImagePickResult>;
  /** Returns the image that was picked while Android had terminated the app, if any. */
  recoverImage: (maxDimension: number) => Promise<LocalFile | undefined>;
}
