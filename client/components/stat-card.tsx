import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useIsNarrow } from '@/theme';

import { Card } from './card';
import { Text } from './text';

/** A figure above its label. Several in a `Row` share its width. */
export function StatCard({ value, label }: { value: string | number; label: string }): ReactNode {
  const isNarrow = useIsNarrow();

  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.card, { flexBasis: isNarrow ? 'auto' : 0 }]}
    >
      <Text preset="heading" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text preset="caption" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    gap: 0,
    padding: spacing.gap,
    paddingEnd: spacing.tiny,
  },
});
