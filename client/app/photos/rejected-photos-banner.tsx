import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';

import { PendingPhotoSheet } from './pending-photo-sheet';
import { usePendingPhotos } from './use-pending-photos';

/** Keeps a rejected photo reachable even if its client has since been deleted or merged. */
export function RejectedPhotosBanner(): ReactNode {
  const { t } = useTranslation();
  const [photoId, setPhotoId] = useState<string>();
  const rejectedPhotos = usePendingPhotos().filter((photo) => photo.rejectionMessage);
  if (rejectedPhotos.length === 0) return null;

  return (
    <>
      <Banner
        tone="danger"
        message={t('photos.pending.rejected', { count: rejectedPhotos.length })}
        action={{
          label: t('photos.pending.review'),
          onPress: () => setPhotoId(rejectedPhotos[0].id),
        }}
      />
      <PendingPhotoSheet photoId={photoId} onClose={() => setPhotoId(undefined)} />
    </>
  );
}
