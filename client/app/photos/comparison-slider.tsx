import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconCircle } from '@/components';
import { useTheme } from '@/theme';

import { useStyles } from './photo-comparison-screen-styles';
import { PhotoImage } from './photo-image';
import type { AnyPhoto } from './photo-pairs';

const accessibilityStep = 0.25;

/** Lays the before photo over the after photo, up to a divider that follows the finger. */
export function ComparisonSlider({
  before,
  after,
}: {
  before: AnyPhoto;
  after: AnyPhoto;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { direction } = useTheme();
  const [width, setWidth] = useState(0);
  const [beforeShare, setBeforeShare] = useState(0.5);

  function moveDivider(share: number): void {
    setBeforeShare(Math.min(Math.max(share, 0), 1));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ x }) => moveDivider(direction === 'rtl' ? 1 - x / width : x / width));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={t('photos.compare.divider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(beforeShare * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          moveDivider(
            beforeShare + (actionName === 'increment' ? accessibilityStep : -accessibilityStep),
          )
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.frame, styles.slider]}
      >
        <PhotoImage photo={after} />
        <View style={[styles.beforeLayer, { width: width * beforeShare }]}>
          <PhotoImage photo={before} style={{ width, height: '100%' }} />
        </View>
        <View style={styles.divider}>
          <IconCircle name="code" tone="primary" />
        </View>
      </View>
    </GestureDetector>
  );
}
