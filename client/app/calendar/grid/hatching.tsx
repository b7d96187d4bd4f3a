import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createStyles, useTheme } from '@/theme';

import { useDirectionSign } from '../use-page-swipe';
import type { GridViewport } from './grid-viewport';

const lineSpacing = 10;

/**
 * The hatching behind the grid. Android rasterizes an SVG at its full size, so this one has the
 * viewport's size and follows the scroll position modulo the line spacing.
 */
export function Hatching({ viewport }: { viewport: GridViewport }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const directionSign = useDirectionSign();
  const { scrollX, scrollY } = viewport;
  const width = viewport.width + lineSpacing;
  const height = viewport.height + lineSpacing;
  const path = Array.from(
    { length: Math.ceil((width + height) / lineSpacing) },
    (_, index) => `M${index * lineSpacing} 0l${-height} ${height}`,
  ).join('');

  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -(scrollX.get() % lineSpacing) * directionSign },
      { translateY: -(scrollY.get() % lineSpacing) },
    ],
  }));

  return (
    <Animated.View style={[styles.hatching, scrollStyle]}>
      <Svg width={width} height={height}>
        <Path d={path} stroke={colors.border} strokeWidth={1} />
      </Svg>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  hatching: {
    position: 'absolute',
    top: 0,
    end: -lineSpacing,
    pointerEvents: 'none',
    backgroundColor: colorScheme === 'light' ? colors.surfaceMuted : colors.background,
  },
}));
