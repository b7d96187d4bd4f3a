import { useMemo } from 'react';

import { useListPhotoPagesInfiniteQuery } from '../clients/client-file-api';
import { groupIntoPairs, type PhotoPair } from './photo-pairs';
import { usePendingPhotos } from './use-pending-photos';

/** Returns a client's loaded and pending photos in pairs, latest first. */
export function usePhotoPairs(clientId: string): PhotoPair[] {
  const pages = useListPhotoPagesInfiniteQuery(clientId).currentData?.pages;
  const pendingPhotos = usePendingPhotos();
  return useMemo(
    () =>
      groupIntoPairs(
        pages?.flatMap((page) => page.photos) ?? [],
        pendingPhotos.filter((photo) => photo.clientId === clientId),
      ),
    [pages, pendingPhotos, clientId],
  );
}
