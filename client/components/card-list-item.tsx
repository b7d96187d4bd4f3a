import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

import { Divider } from './card';

/** An item of a virtualized list. The items from `isFirst` to `isLast` look like one `ListCard`. */
export function CardListItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    paddingHorizontal: spacing.card,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: {
    marginBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
}));
