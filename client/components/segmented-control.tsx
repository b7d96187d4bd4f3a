import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { cardShadow, createStyles, radii, sizes } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Segments share the width. When they do not fit, they scroll to keep the selected one in view. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  isDisabled,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [trackWidth, setTrackWidth] = useState(0);
  const [centerXByValue, setCenterXByValue] = useState<Partial<Record<string, number>>>({});
  const selectedCenterX = centerXByValue[String(value)];

  useEffect(() => {
    if (selectedCenterX === undefined || trackWidth === 0) return;
    // `layout.x` and the scroll offset are both measured from the left, also in right-to-left layouts.
    scrollViewRef.current?.scrollTo({ x: selectedCenterX - trackWidth / 2 });
  }, [selectedCenterX, trackWidth]);

  return (
    <View role="tablist" style={[styles.track, style]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      >
        {options.map((option) => {
          const key = String(option.value);
          const isSelected = option.value === value;
          const isUnavailable = isDisabled || option.isDisabled;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              disabled={isUnavailable}
              onPress={() => onChange(option.value)}
              onLayout={(event) => {
                const { x, width } = event.nativeEvent.layout;
                setCenterXByValue((previous) => ({ ...previous, [key]: x + width / 2 }));
              }}
              style={[styles.target, isUnavailable && !isSelected && styles.disabled]}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <Text
                  weight="medium"
                  color={isSelected ? 'text' : 'textOnMuted'}
                  numberOfLines={1}
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  segments: { flexGrow: 1, paddingHorizontal: 4 },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: 4 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.chip,
  },
  selected: { backgroundColor: colors.surface, boxShadow: cardShadow },
  disabled: { opacity: 0.4 },
  label: { fontSize: 13 },
}));
