import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, PermissionDenied, SegmentedControl, Sheet } from '@/components';
import { waitForSheetDismissal } from '@/components/sheet/sheet-window';
import { useDevice, useMembership, useNow, useSession, useSubmit } from '@/hooks';
import type { PhotoKind } from '@/services/api/generated/api';
import type { ImageOrigin } from '@/services/device/image-picker';
import { useAppDispatch } from '@/store/hooks';

import { capturePhoto } from './photo-capture';
import { findOpenPair, photoKinds } from './photo-pairs';
import { usePhotoPairs } from './use-photo-pairs';

/** The empty half of a pair. Without one, the user chooses the kind and the sheet finds the pair. */
export interface PhotoTarget {
  kind?: PhotoKind;
  pairId?: string;
}

interface AddPhotoSheetProps extends PhotoTarget {
  clientId: string;
  onClose: () => void;
}

/**
 * Works offline, since a photo only joins the upload queue. It is open while mounted, except under
 * the picker: iOS returns a photo before the picker is gone, and cannot dismiss a modal until then.
 */
export function AddPhotoSheet({ clientId, onClose, ...target }: AddPhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { createUuid } = useDevice();
  const userId = useSession().user.id;
  const { staffId } = useMembership();
  const now = useNow();
  const pairs = usePhotoPairs(clientId);
  const [chosenKind, setChosenKind] = useState(target.kind);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const kind = chosenKind ?? (findOpenPair(pairs, 'after', now) ? 'after' : 'before');

  const { submit: addPhoto, isSubmitting } = useSubmit(async (origin: ImageOrigin) => {
    await waitForSheetDismissal();
    const pairId = target.pairId ?? findOpenPair(pairs, kind, now)?.pairId ?? createUuid();
    const status = await dispatch(
      capturePhoto(origin, { userId, staffId, clientId, pairId, kind }),
    );
    if (status === 'denied') setIsCameraDenied(true);
    if (status === 'picked') onClose();
  });

  return (
    <Sheet
      isOpen={!isSubmitting}
      title={t(target.kind ? `photos.photoOf.${target.kind}` : 'photos.add')}
      onClose={onClose}
    >
      {!target.kind && (
        <SegmentedControl
          options={photoKinds.map((value) => ({ value, label: t(`photos.kinds.${value}`) }))}
          value={kind}
          onChange={setChosenKind}
        />
      )}
      {isCameraDenied ? (
        <PermissionDenied
          isCompact
          icon="camera-off"
          title={t('photos.denied.title')}
          message={t('photos.denied.message')}
          secondaryAction={{ label: t('common.retry'), onPress: () => addPhoto('camera') }}
        />
      ) : (
        <Button icon="camera" label={t('photos.camera')} onPress={() => addPhoto('camera')} />
      )}
      <Button
        variant="secondary"
        icon="image"
        label={t('photos.gallery')}
        onPress={() => addPhoto('gallery')}
      />
    </Sheet>
  );
}
