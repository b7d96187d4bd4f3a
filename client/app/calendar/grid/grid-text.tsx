import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/text';

import { textMetrics } from '../layout/block-content';
import { maxGridFontScale } from './use-grid-metrics';

/** One line of text in the sizes that `planBlockContent` assumes. */
export function GridText({
  density = 'regular',
  style,
  ...props
}: TextProps & { density?: keyof typeof textMetrics }): ReactNode {
  const { fontSize, lineHeight } = textMetrics[density];
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={maxGridFontScale}
      {...props}
      style={[{ fontSize, lineHeight }, style]}
    />
  );
}
