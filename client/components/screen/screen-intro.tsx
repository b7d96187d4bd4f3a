import type { ReactNode } from 'react';

import { spacing } from '@/theme';

import { Column } from '../layout';
import { Text } from '../text';

/** The question and explanation at the top of a step. */
export function ScreenIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap={spacing.tiny} style={{ marginBottom: spacing.small }}>
      <Text role="heading" preset="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
