import { useMemo } from 'react';

import { useSession } from '@/hooks';
import { useAppSelector } from '@/store/hooks';
import type { PendingPhoto } from '@/store/photo-queue-slice';

/** Returns the current staff member's photos that have not reached the server, oldest first. */
export function usePendingPhotos(): PendingPhoto[] {
  const staffId = useSession().membership?.staffId;
  const photos = useAppSelector((state) => state.photoQueue.photos);
  return useMemo(() => photos.filter((photo) => photo.staffId === staffId), [photos, staffId]);
}
