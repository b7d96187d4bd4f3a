import type { ReactNode } from 'react';

import { Column, ProgressBar, Row, Text } from '@/components';

export interface Share {
  label: string;
  value: number;
}

interface ShareListProps {
  shares: Share[];
  formatValue: (value: number) => string;
}

/** Labelled values, each with a bar that shows its share of the sum of the positive ones. */
export function ShareList({ shares, formatValue }: ShareListProps): ReactNode {
  const total = shares.reduce((sum, share) => sum + Math.max(0, share.value), 0);

  return shares.map(({ label, value }, index) => (
    <Column key={index} accessible aria-label={`${label}, ${formatValue(value)}`} gap={6}>
      <Row>
        <Text style={{ flex: 1 }}>{label}</Text>
        <Text preset="label">{formatValue(value)}</Text>
      </Row>
      <ProgressBar progress={value / total} />
    </Column>
  ));
}
