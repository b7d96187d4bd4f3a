import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { formatTimeRange } from '@kavua/common/format-time';
import type { AppointmentItem } from '@/services/api/generated/api';
import { createStyles, radii } from '@/theme';

import { GridText } from '../grid/grid-text';
import { getVerticalBounds, useGridMetrics } from '../grid/use-grid-metrics';
import type { GridLayout } from '../layout/grid-layout';
import { minutesPerDay } from '../layout/segments';
import { useDirectionSign } from '../use-page-swipe';
import { getMovedStaffId } from './hit-testing';
import type { Drag, DragToMove } from './use-drag-to-move';

const snapAnimation = { duration: 70 };
const minPreviewWidth = 92;
const minPreviewMinutes = 15;
const minTwoLineMinutes = 30;

interface DragPreviewProps extends Pick<DragToMove, 'previewTarget' | 'hitColumns'> {
  drag: Drag;
  layout: GridLayout;
}

function ItemPreview(props: DragPreviewProps & { item: AppointmentItem }): ReactNode {
  const { previewTarget, hitColumns } = props;
  const { appointment, origin } = props.drag;
  const { staffId, durationMinutes } = props.item;
  const styles = useStyles();
  const { minuteHeight, fontScale } = useGridMetrics();
  const directionSign = useDirectionSign();
  const gridWidth = props.layout.width;
  const offsetMinutes = props.item.startMinute - appointment.items[0].startMinute;
  const [startMinute, setStartMinute] = useState(origin.startMinute + offsetMinutes);

  useAnimatedReaction(
    () => (previewTarget.get() ?? origin).startMinute + offsetMinutes,
    (minute) => scheduleOnRN(setStartMinute, minute),
  );

  const positionStyle = useAnimatedStyle(() => {
    const target = previewTarget.get() ?? origin;
    const movedStaffId = getMovedStaffId(staffId, origin, target);
    const column = hitColumns
      .get()
      .find((each) => each.date === target.date && (each.staffId ?? movedStaffId) === movedStaffId);
    const columnWidth = column?.width ?? 0;
    const width = Math.max(columnWidth, minPreviewWidth * fontScale);
    const centeredX = (column?.x ?? 0) + (columnWidth - width) / 2;
    const x = Math.max(0, Math.min(centeredX, gridWidth - width));
    const y = (target.startMinute + offsetMinutes) * minuteHeight;
    return {
      width,
      opacity: column ? 1 : 0,
      transform: [
        { translateX: withTiming(x * directionSign, snapAnimation) },
        { translateY: withTiming(y, snapAnimation) },
      ],
    };
  });

  const minuteOfDay = (startMinute + minutesPerDay) % minutesPerDay;
  const height = Math.max(durationMinutes, minPreviewMinutes) * minuteHeight;
  return (
    <Animated.View style={[styles.preview, { height }, positionStyle]}>
      {durationMinutes >= minTwoLineMinutes && (
        <GridText weight="semibold" color="onPrimary">
          {appointment.clientName}
        </GridText>
      )}
      <GridText weight="medium" color="onPrimary">
        {formatTimeRange(minuteOfDay, minuteOfDay + durationMinutes)}
      </GridText>
    </Animated.View>
  );
}

/** Draws the dragged items at their target and fades their blocks, without re-rendering any block. */
export function DragPreview(props: DragPreviewProps): ReactNode {
  const { appointment } = props.drag;
  const styles = useStyles();
  const metrics = useGridMetrics();
  const sourceBounds = props.layout.columns.flatMap(({ x, width, segments }) =>
    segments
      .filter((segment) => segment.appointment.id === appointment.id)
      .filter((segment) => segment.kind !== 'processing')
      .map((segment) => ({
        start: x + 1,
        width: width - 1,
        ...getVerticalBounds(segment, metrics),
      })),
  );

  return (
    <View style={styles.layer}>
      {sourceBounds.map((bounds, index) => (
        <View key={index} style={[styles.sourceOverlay, bounds]} />
      ))}
      {appointment.items.map((item) => (
        <ItemPreview key={item.id} {...props} item={item} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  sourceOverlay: { position: 'absolute', opacity: 0.65, backgroundColor: colors.surface },
  preview: {
    position: 'absolute',
    top: 0,
    start: 0,
    paddingHorizontal: 8,
    paddingTop: 3,
    borderRadius: radii.chip,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.backdrop}`,
  },
}));
