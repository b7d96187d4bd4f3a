import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/theme';

import { accentWidth, findFittingText, textMetrics } from '../layout/block-content';
import { getSegmentFrame, type SegmentProps } from './appointment-block';
import { GridText } from './grid-text';

const labelGap = textMetrics.regular.paddingStart;

/** Processing time or a buffer. It lies under the blocks, and a tap on it reaches the column. */
export function IdleSegment(props: SegmentProps): ReactNode {
  const { t } = useTranslation();
  const { toneName, bounds } = getSegmentFrame(props);
  const tone = useTheme().getTone(toneName);
  const fillStyle = [styles.fill, bounds, { backgroundColor: tone.background }];

  if (props.segment.kind === 'buffer') {
    // It begins under its block, so that the two read as one shape.
    const overlap = bounds.borderRadius * 2;
    return (
      <View style={[fillStyle, { top: bounds.top - overlap, height: bounds.height + overlap }]} />
    );
  }

  const label = t('calendar.processing');
  const { fontSize, lineHeight } = textMetrics.compact;
  const { fontScale } = props.metrics;
  const isLabelVisible =
    bounds.height >= lineHeight * fontScale &&
    findFittingText([label], bounds.width - accentWidth - labelGap, fontSize * fontScale);

  return (
    <>
      <View style={fillStyle} />
      <View style={[styles.processing, bounds]}>
        <Svg width={accentWidth} height={bounds.height}>
          <Line
            x1={accentWidth / 2}
            x2={accentWidth / 2}
            y1={accentWidth}
            y2={bounds.height - 1}
            stroke={tone.accent}
            strokeWidth={accentWidth}
            strokeLinecap="round"
            strokeDasharray="0.1 6"
          />
        </Svg>
        {isLabelVisible && (
          <GridText density="compact" tone={toneName}>
            {label}
          </GridText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', opacity: 0.45 },
  processing: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: labelGap },
});
