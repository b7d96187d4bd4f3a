import { useEffect } from 'react';

import { useIsOffline } from '@/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { findNextUpload, getRetryDelayMs, uploadPhoto } from './photo-queue';
import { usePendingPhotos } from './use-pending-photos';

/** Uploads the user's pending photos one at a time while the app is online. */
export function PhotoUploader(): null {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const isUploading = useAppSelector((state) => state.photoQueue.uploadingId !== null);
  const nextPhoto = findNextUpload(usePendingPhotos());

  useEffect(() => {
    if (!nextPhoto || isOffline || isUploading) return;
    const timer = setTimeout(
      () => dispatch(uploadPhoto(nextPhoto)),
      getRetryDelayMs(nextPhoto.failureCount),
    );
    return () => clearTimeout(timer);
  }, [dispatch, isOffline, isUploading, nextPhoto]);

  return null;
}
