import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, StatCard, Text } from '@/components';
import type { StatusCount } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { ShareList } from './share-list';

const headlineStatuses = ['completed', 'cancelled', 'no_show'] as const;

export function AppointmentHeadlines({ statusCounts }: { statusCounts: StatusCount[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap={spacing.small}>
      {headlineStatuses.map((status) => (
        <StatCard
          key={status}
          value={statusCounts.find((entry) => entry.status === status)?.count ?? 0}
          label={t(`reports.headlines.${status}`)}
        />
      ))}
    </Row>
  );
}

export function AppointmentsCard({ statusCounts }: { statusCounts: StatusCount[] }): ReactNode {
  const { t } = useTranslation();
  const total = statusCounts.reduce((sum, { count }) => sum + count, 0);
  if (total === 0) return null;
  const shares = statusCounts.map(({ status, count }) => ({
    label: t(`appointment.statuses.${status}`),
    value: count,
  }));

  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Text role="heading" preset="subheading">
          {t('reports.appointments')}
        </Text>
        <Text color="textSecondary">{t('reports.appointmentTotal', { total: String(total) })}</Text>
      </Row>
      <ShareList shares={shares} formatValue={String} />
    </Card>
  );
}
