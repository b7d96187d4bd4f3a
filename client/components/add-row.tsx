import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** The last row of a `ListCard`, which adds an item to it. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Icon name="plus" size={18} color="primary" />
      <Text preset="label" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  label: { flex: 1 },
});
