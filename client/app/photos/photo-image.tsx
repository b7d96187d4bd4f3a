import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice, useRemoteSource } from '@/hooks';

import { isStored, type AnyPhoto } from './photo-pairs';
import { getPhotoFileName } from './photo-queue';

interface PhotoImageProps extends Pick<ImageProps, 'style'> {
  photo: AnyPhoto;
  /** Loads the small image and crops it to fill the space. */
  isThumbnail?: boolean;
}

/** Fills its parent unless `style` is given. A client's photo is never cached on disk. */
export function PhotoImage({
  photo,
  isThumbnail,
  style = StyleSheet.absoluteFill,
}: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const getRemoteSource = useRemoteSource();
  const source = useMemo(
    () =>
      isStored(photo)
        ? getRemoteSource(`/media/${isThumbnail ? photo.thumbnailKey : photo.fileKey}`)
        : { uri: documents.getUri(getPhotoFileName(photo.id)) },
    [documents, getRemoteSource, isThumbnail, photo],
  );

  return (
    <Image
      accessibilityLabel={t(`photos.photoOf.${photo.kind}`)}
      source={source}
      cachePolicy="memory"
      contentFit={isThumbnail ? 'cover' : 'contain'}
      style={style}
    />
  );
}
