import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Icon, Text, Touchable, type IconName } from '@/components';
import type { PhotoKind } from '@/services/api/generated/api';
import { useAppSelector } from '@/store/hooks';
import { createStyles, radii, spacing, type ToneName } from '@/theme';

import { PhotoThumbnail } from './photo-image';
import { isStored, type AnyPhoto } from './photo-pairs';
import { getUploadState, type UploadState } from './photo-queue';

const stateBadges: Record<UploadState, { icon: IconName; tone: ToneName }> = {
  waiting: { icon: 'clock', tone: 'warning' },
  uploading: { icon: 'upload-cloud', tone: 'blue' },
  retrying: { icon: 'refresh-cw', tone: 'warning' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
};

export function PhotoTile({ photo, onPress }: { photo: AnyPhoto; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const uploadState = useAppSelector(({ photoQueue }) =>
    isStored(photo) ? undefined : getUploadState(photo, photoQueue.uploadingId),
  );
  const name = t(`photos.photoOf.${photo.kind}`);

  return (
    <Touchable
      aria-label={uploadState ? `${name}, ${t(`photos.states.${uploadState}`)}` : name}
      aria-busy={uploadState !== undefined}
      onPress={onPress}
      style={[styles.tile, styles.photoTile]}
    >
      <PhotoThumbnail photo={photo} />
      <Badge label={t(`photos.kinds.${photo.kind}`)} />
      {uploadState && (
        <Badge {...stateBadges[uploadState]} label={t(`photos.states.${uploadState}`)} />
      )}
    </Touchable>
  );
}

export function EmptyPhotoTile({
  kind,
  onPress,
}: {
  kind: PhotoKind;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.tile, styles.emptyTile]}>
      <Icon name="camera" color="primary" />
      <Text preset="label" color="primary" isCentered>
        {t(`photos.addKind.${kind}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, getTone }) => ({
  tile: {
    flex: 1,
    aspectRatio: 4 / 5,
    gap: spacing.small,
    padding: spacing.small,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  photoTile: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: getTone('neutral').accent,
  },
}));
