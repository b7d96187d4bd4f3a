import type { ImageOrigin, ImagePickResult } from '@/services/device/image-picker';
import { setOpenCapture, type PhotoDetails } from '@/store/photo-queue-slice';

import { enqueuePhoto, type QueueThunk } from './photo-queue';

const maxPhotoDimension = 2048;

/** Opens the camera or the gallery, and queues the picked photo with `details`. */
export function capturePhoto(
  origin: ImageOrigin,
  details: PhotoDetails,
): QueueThunk<ImagePickResult['status']> {
  return async (dispatch, _getState, { device }) => {
    dispatch(setOpenCapture(details));
    const result = await device.imagePicker
      .pickImage(origin, maxPhotoDimension)
      .finally(() => dispatch(setOpenCapture(null)));
    if (result.status === 'picked') await dispatch(enqueuePhoto(result.file, details));
    return result.status;
  };
}

/** Queues the photo of a capture during which Android terminated the app. Call it at start. */
export function recoverPhoto(): QueueThunk {
  return async (dispatch, getState, { device }) => {
    const details = getState().photoQueue.openCapture;
    if (!details) return;
    dispatch(setOpenCapture(null));
    const file = await device.imagePicker.recoverImage(maxPhotoDimension);
    if (file) await dispatch(enqueuePhoto(file, details));
  };
}
