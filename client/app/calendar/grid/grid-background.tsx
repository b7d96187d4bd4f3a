import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatTime } from '@kavua/common/format-time';
import { createStyles } from '@/theme';

import type { GridLayout } from '../layout/grid-layout';
import { GridText } from './grid-text';
import { getVerticalBounds, type GridMetrics } from './use-grid-metrics';

const halfHourMinutes = Array.from({ length: 47 }, (_, index) => (index + 1) * 30);
const hourMinutes = halfHourMinutes.filter((minute) => minute % 60 === 0);

export const TimeAxis = memo(function TimeAxis({ metrics }: { metrics: GridMetrics }): ReactNode {
  const styles = useStyles();
  const { axisWidth, minuteHeight, fontScale } = metrics;

  return (
    <View aria-hidden style={[styles.axis, { width: axisWidth }]}>
      {hourMinutes.map((minute) => (
        <GridText
          key={minute}
          density="compact"
          color="textSecondary"
          style={[styles.hourLabel, { top: minute * minuteHeight - 6 * fontScale }]}
        >
          {formatTime(minute)}
        </GridText>
      ))}
    </View>
  );
});

/** Covers the hatching during working hours, and draws the lines between times and columns. */
export const GridBackground = memo(function GridBackground({
  layout,
  metrics,
}: {
  layout: GridLayout;
  metrics: GridMetrics;
}): ReactNode {
  const styles = useStyles();
  const hasDayGroups = layout.days.length > 1 && layout.columns.length > layout.days.length;
  const openBounds = layout.columns.flatMap(({ x, width, openRanges }) =>
    openRanges.map((range) => ({ start: x, width, ...getVerticalBounds(range, metrics) })),
  );

  return (
    <>
      {openBounds.map((bounds, index) => (
        <View key={index} style={[styles.openRange, bounds]} />
      ))}
      {halfHourMinutes.map((minute) => (
        <View
          key={minute}
          style={[
            styles.timeLine,
            minute % 60 !== 0 && styles.minorLine,
            { top: minute * metrics.minuteHeight },
          ]}
        />
      ))}
      {layout.columns.map(({ x }, index) => (
        <View
          key={index}
          style={[styles.columnLine, hasDayGroups && styles.minorLine, { start: x }]}
        />
      ))}
      {hasDayGroups &&
        layout.days.map(({ x }, index) => (
          <View key={index} style={[styles.columnLine, styles.dayLine, { start: x }]} />
        ))}
    </>
  );
});

const useStyles = createStyles(({ colors, getTone }) => ({
  axis: { backgroundColor: colors.surface },
  hourLabel: { position: 'absolute', end: 6 },
  openRange: { position: 'absolute', backgroundColor: colors.surface },
  timeLine: { position: 'absolute', start: 0, end: 0, height: 1, backgroundColor: colors.border },
  columnLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
  minorLine: { opacity: 0.45 },
  dayLine: { backgroundColor: getTone('neutral').accent },
}));
