import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, Row, Text } from '@/components';
import type { Report } from '@/services/api/generated/api';

export function ClientsCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { newClientCount, returningClientCount } = report;
  const clientCount = newClientCount + returningClientCount;
  if (clientCount === 0) return null;

  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Text preset="label">{t('reports.returningClients', { count: returningClientCount })}</Text>
        <Text color="textSecondary">{t('reports.newClients', { count: newClientCount })}</Text>
      </Row>
      <ProgressBar
        progress={returningClientCount / clientCount}
        height={10}
        label={t('reports.returningShare')}
      />
    </Card>
  );
}
