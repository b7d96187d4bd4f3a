import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, EmptyState, Row, Skeleton } from '@/components';
import { useOpenRoute } from '@/hooks';
import type { Report } from '@/services/api/generated/api';
import { useIsTablet } from '@/theme';

import { AppointmentHeadlines, AppointmentsCard } from './appointment-figures';
import { BreakdownCard } from './breakdown-card';
import { ClientsCard } from './clients-card';
import type { Period } from './report-period';
import { RevenueCard } from './revenue-card';

function ReportColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  if (!useIsTablet())
    return (
      <Column>
        {first}
        {second}
      </Column>
    );
  return (
    <Row align="flex-start">
      <Column isFlexible>{first}</Column>
      <Column isFlexible>{second}</Column>
    </Row>
  );
}

export function ReportSkeleton(): ReactNode {
  return (
    <ReportColumns
      first={
        <Card>
          <Skeleton width="35%" />
          <Skeleton width="55%" height={36} />
          <Skeleton height={140} />
        </Card>
      }
      second={
        <Card>
          <Skeleton width="35%" />
          <Skeleton height={140} />
        </Card>
      }
    />
  );
}

export function ReportContent({ report, period }: { report: Report; period: Period }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { revenue, appointmentsByStatus } = report;

  if (appointmentsByStatus.length === 0 && revenue.byDay.every((day) => day.receivedAgorot === 0)) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
        action={{ label: t('reports.openCalendar'), onPress: () => openRoute('Calendar') }}
      />
    );
  }
  return (
    <ReportColumns
      first={
        <>
          <RevenueCard key={`${period.from}/${period.to}`} revenue={revenue} period={period} />
          <BreakdownCard revenue={revenue} />
        </>
      }
      second={
        <>
          <AppointmentHeadlines statusCounts={appointmentsByStatus} />
          <ClientsCard report={report} />
          <AppointmentsCard statusCounts={appointmentsByStatus} />
        </>
      }
    />
  );
}
