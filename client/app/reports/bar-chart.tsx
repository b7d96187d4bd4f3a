import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Row, Text, Touchable } from '@/components';
import { spacing, useTheme } from '@/theme';

const chartHeight = 120;
const minBarHeight = 2;
/** The share of its column's width that a bar fills. */
const barWidthRatio = 0.68;

export interface Bar {
  value: number;
  /** The text alternative: what the bar covers, and its value. */
  label: string;
  /** A short label on the axis, under the bar. */
  tick?: string;
}

interface BarChartProps {
  bars: Bar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Bars run in the reading direction, and negative ones below the baseline. A whole column is tappable. */
export function BarChart({ bars, selectedIndex, onSelect }: BarChartProps): ReactNode {
  const { colors, direction } = useTheme();
  const values = bars.map((bar) => bar.value);
  const maxValue = Math.max(1, ...values);
  const pointsPerUnit = chartHeight / (maxValue - Math.min(0, ...values));
  const baseline = Math.max(minBarHeight, maxValue * pointsPerUnit);
  const columnPercent = 100 / bars.length;

  function renderBar(value: number, index: number): ReactNode {
    const columnIndex = direction === 'rtl' ? bars.length - 1 - index : index;
    const height = Math.max(minBarHeight, Math.abs(value) * pointsPerUnit);
    const isSelected = index === selectedIndex;
    const positiveColor = isSelected ? colors.primary : colors.accent;
    return (
      <Rect
        key={index}
        x={`${(columnIndex + (1 - barWidthRatio) / 2) * columnPercent}%`}
        y={value < 0 ? baseline : baseline - height}
        width={`${barWidthRatio * columnPercent}%`}
        height={height}
        rx={Math.min(4, height / 2)}
        fill={value < 0 ? colors.danger : positiveColor}
        opacity={isSelected ? 1 : 0.6}
      />
    );
  }

  return (
    <View>
      <Svg aria-hidden width="100%" height={chartHeight}>
        {values.map(renderBar)}
      </Svg>
      <Row aria-hidden gap={0} style={styles.axis}>
        {bars.map(({ tick }, index) => (
          <View key={index} style={styles.tickColumn}>
            {tick !== undefined && (
              <Text preset="caption" isCentered maxFontSizeMultiplier={1.2} style={styles.tick}>
                {tick}
              </Text>
            )}
          </View>
        ))}
      </Row>
      <Row gap={0} align="stretch" style={StyleSheet.absoluteFill}>
        {bars.map((bar, index) => (
          <Touchable
            key={index}
            aria-label={bar.label}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.column}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  axis: { marginTop: spacing.tiny },
  tickColumn: { flex: 1, alignItems: 'center' },
  // A label overflows a narrow column on both sides.
  tick: { width: 56 },
});
