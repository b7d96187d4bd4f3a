import type Animated from 'react-native-reanimated';
import type { AnimatedRef, SharedValue } from 'react-native-reanimated';

/** The visible part of the grid, as the UI thread reads and scrolls it. */
export interface GridViewport {
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  maxScrollX: number;
  maxScrollY: number;
  /** Excludes the time axis. */
  width: number;
  height: number;
}
