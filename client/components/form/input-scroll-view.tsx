import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** The space under a focused input for its border and its error. */
export const fieldClearance = 48;

interface InputScrollViewProps extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> {
  ref?: Ref<ScrollView>;
}

/**
 * A scroll view for a parent that shrinks above the keyboard. iOS does not scroll the focused
 * input back into view after that resize, so this does.
 */
export function InputScrollView({ ref, ...props }: InputScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const viewport = useRef({ offsetY: 0, height: 0 });

  useImperativeHandle(ref, () => scrollView.current as ScrollView, []);

  useEffect(() => {
    function revealInput(_x: number, y: number, _width: number, height: number): void {
      // An input that is taller than the viewport shows its top.
      const minOffsetY = Math.min(y, y + height + fieldClearance - viewport.current.height);
      if (minOffsetY > viewport.current.offsetY) scrollView.current?.scrollTo({ y: minOffsetY });
    }

    // `measureLayout` does not call `revealInput` for an input outside `content`.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, revealInput),
    );
    return () => subscription.remove();
  }, [content]);

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      innerViewRef={content}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.offsetY = nativeEvent.contentOffset.y)}
    />
  );
}
