import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, SegmentedControl, Text } from '@/components';
import { useFormatters } from '@/hooks';
import type { NamedRevenue, Revenue } from '@/services/api/generated/api';
import { spacing, useIsNarrow } from '@/theme';

import { ShareList, type Share } from './share-list';

const dimensions = ['method', 'staff', 'service'] as const;

function toShare({ name, receivedAgorot }: NamedRevenue): Share {
  return { label: name, value: receivedAgorot };
}

export function BreakdownCard({ revenue }: { revenue: Revenue }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isNarrow = useIsNarrow();
  const [dimension, setDimension] = useState<(typeof dimensions)[number]>('method');
  const entries = {
    method: revenue.byMethod.map((total) => ({
      ...total,
      name: t(`register.methods.${total.method}`),
    })),
    staff: revenue.byStaff,
    service: revenue.byService,
  }[dimension];

  return (
    <Card>
      <Row justify="space-between" gap={spacing.small} canWrap>
        <Text role="heading" preset="subheading">
          {t('reports.revenueBy')}
        </Text>
        <SegmentedControl
          options={dimensions.map((value) => ({ value, label: t(`reports.dimensions.${value}`) }))}
          value={dimension}
          onChange={setDimension}
          style={isNarrow && { width: '100%' }}
        />
      </Row>
      <ShareList shares={entries.map(toShare)} formatValue={formatMoney} />
      {entries.length === 0 && <Text color="textSecondary">{t('reports.noPayments')}</Text>}
    </Card>
  );
}
