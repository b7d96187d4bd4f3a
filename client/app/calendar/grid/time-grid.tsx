import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { createStyles } from '@/theme';

import { DragPreview } from '../drag/drag-preview';
import { MoveSheet } from '../drag/move-sheet';
import { useDragToMove } from '../drag/use-drag-to-move';
import { getColumnKey, type GridLayout } from '../layout/grid-layout';
import { minutesPerDay } from '../layout/segments';
import { useDirectionSign, usePageSwipe } from '../use-page-swipe';
import { CurrentTimeLine } from './current-time-line';
import { GridBackground, TimeAxis } from './grid-background';
import { GridSkeleton } from './grid-skeleton';
import type { GridViewport } from './grid-viewport';
import { Hatching } from './hatching';
import { StaffColumn } from './staff-column';
import { useGridMetrics } from './use-grid-metrics';
import { useGridScroll } from './use-grid-scroll';

interface TimeGridProps {
  layout: GridLayout;
  /** Pinned above the columns, and as wide as they are. */
  header: ReactNode;
  /** Covers the columns and scrolls with them. */
  overlay: ReactNode;
  /** The grid stays mounted while a week loads, so that its scroll position and a drag continue. */
  isLoading: boolean;
  scrollResetKey: number;
  onChangePage: (step: number) => void;
}

export function TimeGrid(props: TimeGridProps): ReactNode {
  const { layout, header, overlay, isLoading, scrollResetKey, onChangePage } = props;
  const styles = useStyles();
  const metrics = useGridMetrics();
  const directionSign = useDirectionSign();
  const [height, setHeight] = useState(0);

  const contentHeight = minutesPerDay * metrics.minuteHeight;
  const maxScrollX = Math.max(0, Math.round(layout.width - metrics.columnsWidth));
  const { swipeGesture, scrollX, pageStyle } = usePageSwipe(onChangePage, maxScrollX);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const scrollXStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() * directionSign }],
  }));
  const viewport: GridViewport = {
    scrollViewRef,
    scrollX,
    scrollY,
    maxScrollX,
    maxScrollY: contentHeight - height,
    width: metrics.columnsWidth,
    height,
  };

  const { dragGesture, drag, clearDrag, ...previewProps } = useDragToMove(
    layout.columns,
    viewport,
    onChangePage,
  );
  useGridScroll({ layout, viewport, isLoading, drag, resetKey: scrollResetKey });
  const gesture = Gesture.Race(dragGesture, swipeGesture.withTestId('calendar-swipe'));

  return (
    <Animated.View style={[styles.grid, pageStyle]}>
      <View style={[styles.header, { paddingStart: metrics.axisWidth }]}>
        <View style={styles.clipped}>
          <Animated.View style={[styles.row, { width: layout.width }, scrollXStyle]}>
            {header}
          </Animated.View>
        </View>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          style={styles.clipped}
        >
          <Hatching viewport={viewport} />
          <Animated.ScrollView
            ref={scrollViewRef}
            bounces={false}
            overScrollMode="never"
            scrollsToTop={false}
            scrollEventThrottle={16}
            onScroll={trackScroll}
          >
            <View style={[styles.row, { height: contentHeight }]}>
              <TimeAxis metrics={metrics} />
              <View style={styles.clipped}>
                <Animated.View style={[styles.grid, { width: layout.width }, scrollXStyle]}>
                  <GridBackground layout={layout} metrics={metrics} />
                  {layout.columns.map((column) => (
                    <StaffColumn
                      key={getColumnKey(column.date, column.staffMember?.id)}
                      column={column}
                      metrics={metrics}
                    />
                  ))}
                  {overlay}
                  <CurrentTimeLine days={layout.days} />
                  {drag && <DragPreview {...previewProps} drag={drag} layout={layout} />}
                </Animated.View>
              </View>
            </View>
          </Animated.ScrollView>
          {isLoading && <GridSkeleton columnCount={layout.columns.length} />}
        </View>
      </GestureDetector>
      {drag?.target && <MoveSheet move={{ ...drag, target: drag.target }} onClose={clearDrag} />}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flex: 1 },
  header: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row' },
  clipped: { flex: 1, overflow: 'hidden' },
}));
