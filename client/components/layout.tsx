import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = spacing.gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ canWrap, style, ...props }: LayoutProps & { canWrap?: boolean }): ReactNode {
  return (
    <Column
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
