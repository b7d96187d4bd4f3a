import { Image, type ImageSource } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useDevice, useRemoteSource } from '@/hooks';

import { isStored, type AnyPhoto } from './photo-pairs';
import { getPhotoFileName } from './photo-queue';

const backdropBlurRadius = 40;

interface PhotoImageProps {
  photo: AnyPhoto;
  /** Without it the image fills its parent. */
  style?: StyleProp<ViewStyle>;
}

function usePhotoSource(photo: AnyPhoto, mediaKey: 'fileKey' | 'thumbnailKey'): ImageSource {
  const { documents } = useDevice();
  const getRemoteSource = useRemoteSource();
  return useMemo(
    () =>
      isStored(photo)
        ? getRemoteSource(`/media/${photo[mediaKey]}`)
        : { uri: documents.getUri(getPhotoFileName(photo.id)) },
    [documents, getRemoteSource, mediaKey, photo],
  );
}

// A client's photo is never cached on disk.
const imageProps = { cachePolicy: 'memory', style: StyleSheet.absoluteFill } as const;

/** The small image, cropped to fill its parent. */
export function PhotoThumbnail({ photo }: { photo: AnyPhoto }): ReactNode {
  const { t } = useTranslation();
  const source = usePhotoSource(photo, 'thumbnailKey');
  return (
    <Image {...imageProps} accessibilityLabel={t(`photos.photoOf.${photo.kind}`)} source={source} />
  );
}

/** The whole photo, over a blurred copy that fills the space around it. */
export function PhotoImage({ photo, style = StyleSheet.absoluteFill }: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const thumbnailSource = usePhotoSource(photo, 'thumbnailKey');
  const source = usePhotoSource(photo, 'fileKey');

  return (
    <View style={[styles.frame, style]}>
      <Image {...imageProps} source={thumbnailSource} blurRadius={backdropBlurRadius} />
      <Image
        {...imageProps}
        accessibilityLabel={t(`photos.photoOf.${photo.kind}`)}
        source={source}
        contentFit="contain"
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
