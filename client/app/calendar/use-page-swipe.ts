import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/theme';

const activationDistance = 10;
const pageDistance = 70;
const velocityProjectionSeconds = 0.1;
const overscrollRatio = 0.4;
const fadeDistance = 140;

interface PageSwipe {
  swipeGesture: PanGesture;
  /** How far the content is scrolled from its start edge. */
  scrollX: SharedValue<number>;
  pageStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Returns the factor that converts a distance from the start edge to a `translateX`. */
export function useDirectionSign(): number {
  return useTheme().direction === 'rtl' ? -1 : 1;
}

/**
 * Scrolls content sideways by up to `maxScrollX`. A swipe that begins at either end calls
 * `onChangePage` with 1 for the next page or -1 for the previous one.
 */
export function usePageSwipe(onChangePage: (step: number) => void, maxScrollX = 0): PageSwipe {
  const directionSign = useDirectionSign();
  const scrollX = useSharedValue(0);
  const initialScrollX = useSharedValue(0);
  const pageOffset = useSharedValue(0);

  useEffect(() => {
    scrollX.set(Math.min(scrollX.get(), maxScrollX));
  }, [maxScrollX, scrollX]);

  const isPaging = (distance: number): boolean => {
    'worklet';
    return distance > 0 ? initialScrollX.get() >= maxScrollX - 1 : initialScrollX.get() <= 1;
  };

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-activationDistance, activationDistance])
    .failOffsetY([-activationDistance, activationDistance])
    .onStart(() => initialScrollX.set(scrollX.get()))
    .onUpdate(({ translationX }) => {
      const distance = -translationX * directionSign;
      scrollX.set(clamp(initialScrollX.get() + distance, 0, maxScrollX));
      pageOffset.set(isPaging(distance) ? distance * overscrollRatio : 0);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const velocity = -velocityX * directionSign;
      const distance = -translationX * directionSign;
      const step = Math.sign(distance);
      const projectedDistance = step * (distance + velocity * velocityProjectionSeconds);
      if (!isPaging(distance)) {
        scrollX.set(withDecay({ velocity, clamp: [0, maxScrollX] }));
      } else if (isCompleted && projectedDistance > pageDistance) {
        scheduleOnRN(onChangePage, step);
        pageOffset.set(
          withSequence(
            withTiming(step * fadeDistance, { duration: 90 }),
            withTiming(-step * fadeDistance, { duration: 0 }),
            withTiming(0, { duration: 160 }),
          ),
        );
      } else {
        pageOffset.set(withTiming(0));
      }
    });

  const pageStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: Math.max(0, 1 - Math.abs(pageOffset.get()) / fadeDistance),
    transform: [{ translateX: -pageOffset.get() * directionSign }],
  }));

  return { swipeGesture, scrollX, pageStyle };
}
