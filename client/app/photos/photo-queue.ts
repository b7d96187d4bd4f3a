import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { isApiError } from '@/services/api/api-error';
import { api } from '@/services/api/generated/api';
import { toFilePart } from '@/services/api/multipart';
import type { LocalFile } from '@/services/device/files';
import type { Environment } from '@/services/environment';
import type { RootState } from '@/store/create-store';
import {
  addPendingPhoto,
  removePendingPhoto,
  setUploadingId,
  updatePendingPhoto,
  type PendingPhoto,
  type PhotoDetails,
} from '@/store/photo-queue-slice';

const firstRetryDelayMs = 2000;
const maxRetryDelayMs = 5 * 60_000;
// Repeating an upload that got one of these statuses would get the same response.
const rejectionStatuses = [403, 404, 413, 422];

export type QueueThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Environment,
  UnknownAction
>;

export type UploadState = 'waiting' | 'uploading' | 'retrying' | 'rejected';

export function getPhotoFileName(photoId: string): string {
  return `pending-photo-${photoId}.jpg`;
}

export function getRetryDelayMs(failureCount: number): number {
  return failureCount === 0
    ? 0
    : Math.min(firstRetryDelayMs * 2 ** (failureCount - 1), maxRetryDelayMs);
}

export function getUploadState(photo: PendingPhoto, uploadingId: string | null): UploadState {
  if (photo.id === uploadingId) return 'uploading';
  if (photo.rejectionMessage) return 'rejected';
  return photo.failureCount > 0 ? 'retrying' : 'waiting';
}

/** Returns the oldest of the photos that have failed least, so that one cannot block the others. */
export function findNextUpload(photos: PendingPhoto[]): PendingPhoto | undefined {
  const candidates = photos.filter((photo) => !photo.rejectionMessage);
  const minFailureCount = Math.min(...candidates.map((photo) => photo.failureCount));
  return candidates.find((photo) => photo.failureCount === minFailureCount);
}

/** Moves `file` into the documents directory and queues its upload. */
export function enqueuePhoto(file: LocalFile, details: PhotoDetails): QueueThunk {
  return async (dispatch, _getState, { device }) => {
    const id = device.createUuid();
    await device.documents.saveFile(file, getPhotoFileName(id));
    const takenAt = new Date(device.clock.getTime()).toISOString();
    dispatch(addPendingPhoto({ ...details, id, takenAt, failureCount: 0 }));
  };
}

/** Removes a photo from the queue and from the device. */
export function discardPhoto(photoId: string): QueueThunk {
  return (dispatch, _getState, { device }) => {
    dispatch(removePendingPhoto(photoId));
    return device.documents.deleteFile(getPhotoFileName(photoId));
  };
}

/** Queues a photo again for `clientId`, without a retry delay. */
export function requeuePhoto(photoId: string, clientId: string): UnknownAction {
  return updatePendingPhoto({
    id: photoId,
    clientId,
    failureCount: 0,
    rejectionMessage: undefined,
  });
}

/** Moves a client's photos to another client, whichever user of this device took them. */
export function moveClientPhotos(sourceClientId: string, targetClientId: string): QueueThunk {
  return async (dispatch, getState) => {
    for (const { id, clientId } of getState().photoQueue.photos) {
      if (clientId === sourceClientId) dispatch(requeuePhoto(id, targetClientId));
    }
  };
}

/** Discards a client's photos, whichever user of this device took them. */
export function discardClientPhotos(clientId: string): QueueThunk {
  return async (dispatch, getState) => {
    const photos = getState().photoQueue.photos.filter((photo) => photo.clientId === clientId);
    await Promise.all(photos.map(({ id }) => dispatch(discardPhoto(id))));
  };
}

/** Makes one attempt. The photo stays in the queue unless the server has stored it. */
export function uploadPhoto({
  id,
  clientId,
  pairId,
  kind,
  takenAt,
  failureCount,
}: PendingPhoto): QueueThunk {
  return async (dispatch, _getState, { device }) => {
    const name = getPhotoFileName(id);
    const file = toFilePart({ uri: device.documents.getUri(name), name, mimeType: 'image/jpeg' });
    dispatch(setUploadingId(id));
    const { error } = await dispatch(
      api.endpoints.uploadPhoto.initiate({
        'Idempotency-Key': id,
        clientId,
        pairId,
        kind,
        takenAt,
        body: { file },
      }),
    );
    // The key is reused if an attempt stored the photo before it was moved to another client.
    const isUploaded = !error || isApiError(error, 'idempotency_key_reused');
    if (!isUploaded) {
      const isRejected = isApiError(error) && rejectionStatuses.includes(error.status);
      const rejectionMessage = isRejected ? error.message : undefined;
      dispatch(updatePendingPhoto({ id, failureCount: failureCount + 1, rejectionMessage }));
    } else {
      // The local copy stays on screen until the refetched list has the stored one.
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    }
    dispatch(setUploadingId(null));
    if (isUploaded) await dispatch(discardPhoto(id));
  };
}
