import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Appointment } from '@/services/api/generated/api';

import type { GridViewport } from '../grid/grid-viewport';
import { useGridMetrics } from '../grid/use-grid-metrics';
import type { GridColumn } from '../layout/grid-layout';
import { useDirectionSign } from '../use-page-swipe';
import {
  findDragSource,
  findDropTarget,
  isSamePosition,
  toHitColumn,
  type DragSource,
  type GridPoint,
  type GridPosition,
  type HitColumn,
} from './hit-testing';
import { useEdgeScroll, type Pointer } from './use-edge-scroll';

const longPressMs = 350;
// A block that lies at an edge must not scroll the grid before it has been dragged.
const minScrollTranslation = 12;

export interface Drag {
  appointment: Appointment;
  origin: GridPosition;
  /** Set from the drop until the user confirms or declines the move. */
  target?: GridPosition;
}

export interface DragToMove {
  dragGesture: PanGesture;
  drag: Drag | null;
  /** Where the block would land. It changes on the UI thread and renders nothing by itself. */
  previewTarget: SharedValue<GridPosition | null>;
  hitColumns: SharedValue<HitColumn[]>;
  clearDrag: () => void;
}

/** Returns one long-press gesture for the whole grid. Attach it to a view around the scroll view. */
export function useDragToMove(
  columns: GridColumn[],
  viewport: GridViewport,
  onChangePage: (step: number) => void,
): DragToMove {
  const { axisWidth, minuteHeight } = useGridMetrics();
  const directionSign = useDirectionSign();
  const { scrollX, scrollY, width } = viewport;
  const [drag, setDrag] = useState<Drag | null>(null);
  const hitColumns = useSharedValue<HitColumn[]>([]);
  const dragSource = useSharedValue<DragSource | null>(null);
  const previewTarget = useSharedValue<GridPosition | null>(null);
  const scrollPointer = useSharedValue<Pointer | null>(null);

  useEffect(() => hitColumns.set(columns.map(toHitColumn)), [columns, hitColumns]);

  function beginDrag({ appointmentId, origin }: DragSource): void {
    const segment = columns
      .flatMap((column) => column.segments)
      .find(({ appointment }) => appointment.id === appointmentId);
    if (!segment) return;
    setDrag({ appointment: segment.appointment, origin });
    void impactAsync(ImpactFeedbackStyle.Medium);
  }

  function finishDrag(target: GridPosition | null): void {
    setDrag((current) =>
      current && target && !isSamePosition(current.origin, target) ? { ...current, target } : null,
    );
  }

  /** Has no effect on a later drag, which can begin while this one's move is being saved. */
  function clearDrag(): void {
    setDrag((current) => (current === drag ? null : current));
  }

  function playSnapHaptic(): void {
    void selectionAsync();
  }

  const toPointer = (event: Pointer): Pointer => {
    'worklet';
    return { x: directionSign > 0 ? event.x - axisWidth : width - event.x, y: event.y };
  };

  const toGridPoint = (pointer: Pointer): GridPoint => {
    'worklet';
    return { x: pointer.x + scrollX.get(), minute: (pointer.y + scrollY.get()) / minuteHeight };
  };

  const findSource = (event: Pointer): DragSource | null => {
    'worklet';
    const pointer = toPointer(event);
    return pointer.x < 0 ? null : findDragSource(hitColumns.get(), toGridPoint(pointer));
  };

  const updateTarget = (pointer: Pointer): void => {
    'worklet';
    const source = dragSource.get();
    if (!source) return;
    const target = findDropTarget(hitColumns.get(), source, toGridPoint(pointer));
    if (isSamePosition(target, previewTarget.get())) return;
    previewTarget.set(target);
    scheduleOnRN(playSnapHaptic);
  };

  const dragGesture = Gesture.Pan()
    .withTestId('calendar-drag')
    .activateAfterLongPress(longPressMs)
    .maxPointers(1)
    .onTouchesDown((event, stateManager) => {
      if (!findSource(event.changedTouches[0])) stateManager.fail();
    })
    .onStart((event) => {
      const source = findSource(event);
      if (!source) return;
      dragSource.set(source);
      previewTarget.set(source.origin);
      scheduleOnRN(beginDrag, source);
    })
    .onUpdate((event) => {
      if (!dragSource.get()) return;
      const hasMoved = Math.hypot(event.translationX, event.translationY) > minScrollTranslation;
      if (hasMoved || scrollPointer.get()) scrollPointer.set(toPointer(event));
      updateTarget(toPointer(event));
    })
    .onEnd((_event, isCompleted) => {
      if (!dragSource.get()) return;
      dragSource.set(null);
      scrollPointer.set(null);
      scheduleOnRN(finishDrag, isCompleted ? previewTarget.get() : null);
    });

  useEdgeScroll({
    isActive: drag !== null && !drag.target,
    pointer: scrollPointer,
    viewport,
    onFrame: updateTarget,
    onChangePage,
  });

  return { dragGesture, drag, previewTarget, hitColumns, clearDrag };
}
