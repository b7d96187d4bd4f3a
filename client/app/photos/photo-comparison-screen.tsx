import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  ActionSheet,
  Badge,
  Column,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
  Text,
  type SheetAction,
} from '@/components';
import { useDisclosure, useFormatters } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { spacing } from '@/theme';

import { ComparisonSlider } from './comparison-slider';
import { useStyles } from './photo-comparison-screen-styles';
import { PhotoImage } from './photo-image';
import { isStored, photoKinds } from './photo-pairs';
import { useDeletePhoto } from './use-delete-photo';
import { usePhotoPairs } from './use-photo-pairs';

const modes = ['slider', 'both'] as const;

export function PhotoComparisonScreen({
  navigation,
  route,
}: ScreenProps<'PhotoComparison'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInstant } = useFormatters();
  const { width, height } = useWindowDimensions();
  const [mode, setMode] = useState<(typeof modes)[number]>('slider');
  const menu = useDisclosure();
  const deletePhoto = useDeletePhoto();
  const pair = usePhotoPairs(route.params.clientId).find(({ key }) => key === route.params.pairKey);

  useEffect(() => {
    if (!pair) navigation.goBack();
  }, [navigation, pair]);
  if (!pair) return null;

  const { before, after } = pair;
  const photos = photoKinds.flatMap((kind) => pair[kind] ?? []);
  const deleteActions = photos.map<SheetAction>((photo) => ({
    icon: 'trash-2',
    label: t(`photos.delete.${photo.kind}`),
    isDestructive: true,
    requiresConnection: isStored(photo),
    onPress: () => deletePhoto(photo),
  }));
  const modeOptions = modes.map((value) => ({ value, label: t(`photos.compare.${value}`) }));

  return (
    <Screen
      header="close"
      title={t('photos.compare.title')}
      subtitle={formatInstant(pair.takenAtMs)}
      actions={<IconButton icon="trash-2" label={t('photos.delete.action')} onPress={menu.open} />}
      toolbar={
        before &&
        after && <SegmentedControl options={modeOptions} value={mode} onChange={setMode} />
      }
      isScrollable={false}
      isFullWidth
    >
      <Column isFlexible gap={spacing.small} style={styles.content}>
        {mode === 'slider' && before && after ? (
          <Column isFlexible gap={spacing.small} style={styles.sliderColumn}>
            <Row justify="space-between">
              {photoKinds.map((kind) => (
                <Text key={kind} preset="label">
                  {t(`photos.kinds.${kind}`)}
                </Text>
              ))}
            </Row>
            <ComparisonSlider before={before} after={after} />
          </Column>
        ) : (
          <Column isFlexible gap={spacing.small} style={width > height && styles.row}>
            {photos.map((photo) => (
              <View key={photo.kind} style={[styles.frame, styles.labelledFrame]}>
                <PhotoImage photo={photo} />
                <Badge label={t(`photos.kinds.${photo.kind}`)} />
              </View>
            ))}
          </Column>
        )}
      </Column>
      <ActionSheet isOpen={menu.isOpen} actions={deleteActions} onClose={menu.close} />
    </Screen>
  );
}
