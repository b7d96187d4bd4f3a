import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { ListCard } from '../card';
import { Column, Row } from '../layout';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing placeholder in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height = 12,
  radius = radii.chip,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListCard accessible aria-busy aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={{ paddingVertical: spacing.gap }}>
          <Skeleton width={sizes.iconCircle} height={sizes.iconCircle} radius={radii.pill} />
          <Column isFlexible gap={spacing.small}>
            <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
            <Skeleton width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}
