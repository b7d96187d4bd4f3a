import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, ListRow, RowList, Sheet } from '@/components';
import { useDisclosure, useIsOffline } from '@/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { radii } from '@/theme';

import { ClientPickerSheet } from '../clients/client-picker-sheet';
import { PhotoImage } from './photo-image';
import { requeuePhoto } from './photo-queue';
import { useDeletePhoto } from './use-delete-photo';
import { usePendingPhotos } from './use-pending-photos';

interface PendingPhotoSheetProps {
  /** The sheet is open while this photo is in the queue. */
  photoId: string | undefined;
  onClose: () => void;
}

export function PendingPhotoSheet({ photoId, onClose }: PendingPhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const clientPicker = useDisclosure();
  const deletePhoto = useDeletePhoto();
  const photo = usePendingPhotos().find(({ id }) => id === photoId);
  const isUploading = useAppSelector((state) => state.photoQueue.uploadingId === photoId);
  if (!photo) return null;

  const { id, rejectionMessage } = photo;

  function retryUpload(clientId: string): void {
    dispatch(requeuePhoto(id, clientId));
    onClose();
  }

  return (
    <Sheet isOpen title={t(`photos.photoOf.${photo.kind}`)} onClose={onClose}>
      <PhotoImage photo={photo} style={styles.image} />
      {rejectionMessage ? (
        <Banner tone="danger" message={rejectionMessage} />
      ) : (
        <Banner icon="upload-cloud" message={t('photos.pending.message')} />
      )}
      <RowList>
        {photo.failureCount > 0 && (
          <ListRow
            icon="refresh-cw"
            title={t('photos.pending.retry')}
            hasChevron={false}
            isDisabled={isOffline || isUploading}
            onPress={() => retryUpload(photo.clientId)}
          />
        )}
        {rejectionMessage !== undefined && (
          <ListRow icon="user" title={t('photos.pending.move')} onPress={clientPicker.open} />
        )}
        <ListRow
          icon="trash-2"
          title={t('photos.delete.action')}
          hasChevron={false}
          isDestructive
          isDisabled={isUploading}
          onPress={() => deletePhoto(photo)}
        />
      </RowList>
      <ClientPickerSheet
        isOpen={clientPicker.isOpen}
        onSelect={(client) => retryUpload(client.id)}
        onClose={clientPicker.close}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ image: { height: 176, borderRadius: radii.card } });
