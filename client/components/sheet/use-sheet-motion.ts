import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const closeDistance = 100;
const closeVelocity = 800;
const openDurationMs = 280;

interface SheetMotion {
  dragGesture: PanGesture;
  backdropStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  panelStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Slides a sheet in on mount, and calls `onClose` when it is dragged or flung down. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(withTiming(1, { duration: openDurationMs, easing: Easing.out(Easing.cubic) }));
  }, [openProgress]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > closeDistance || velocityY > closeVelocity) scheduleOnRN(onClose);
      // The sheet stays open if `onClose` asks for a confirmation first.
      dragOffset.set(withTiming(0));
    });

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * height + dragOffset.get() }],
  }));

  return { dragGesture, backdropStyle, panelStyle };
}
