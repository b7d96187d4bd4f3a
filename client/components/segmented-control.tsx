import type { ReactNode } from 'react';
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

/** Segments share the width, and scroll sideways when they do not fit. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  isDisabled,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.track, style]}>
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const isUnavailable = isDisabled || option.isDisabled;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={isSelected}
              disabled={isUnavailable}
              onPress={() => onChange(option.value)}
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
    paddingHorizontal: 10,
    borderRadius: radii.chip,
  },
  selected: { backgroundColor: colors.surface, boxShadow: cardShadow },
  disabled: { opacity: 0.4 },
  label: { fontSize: 13 },
}));
