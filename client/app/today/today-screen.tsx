import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '@kavua/common/format-contact';
import { Column, IconButton, ListSkeleton, QueryView, Row, Screen, Skeleton } from '@/components';
import { useAppNavigation, useBusiness, useFormatters, useMembership, useNow } from '@/hooks';
import { useGetTodayQuery, type TodaySummary } from '@/services/api/generated/api';
import { spacing, useIsTablet } from '@/theme';

import { ActivitySection } from './activity-section';
import { ChecklistCard } from './checklist-card';
import { DayFigures, DayFiguresSkeleton } from './day-figures';
import { DueClientsSection } from './due-clients-section';
import { NextAppointmentsSection } from './next-appointments-section';
import { TasksSection } from './tasks-section';
import { UnchargedSection } from './uncharged-section';
import { WaitlistBanner } from './waitlist-banner';

// The lists also change as time passes, which no realtime event announces.
const pollingOptions = { pollingInterval: 60_000, skipPollingIfUnfocused: true };

function getDayPeriod(minute: number): 'morning' | 'afternoon' | 'evening' {
  if (minute < 4 * 60 || minute >= 17 * 60) return 'evening';
  return minute < 12 * 60 ? 'morning' : 'afternoon';
}

function TodayContent({ summary }: { summary: TodaySummary }): ReactNode {
  const isTablet = useIsTablet();
  const { checklist, waitlistRefills, recentActivity } = summary;

  const overview = (
    <>
      <DayFigures summary={summary} />
      {checklist && <ChecklistCard checklist={checklist} />}
      <TasksSection healthAppointments={summary.healthAppointments} />
    </>
  );
  const agenda = (
    <>
      <NextAppointmentsSection summary={summary} />
      <UnchargedSection date={summary.date} />
      {waitlistRefills && <WaitlistBanner refills={waitlistRefills} />}
      <ActivitySection activity={recentActivity} />
    </>
  );

  if (!isTablet) {
    return (
      <>
        {overview}
        {agenda}
        <DueClientsSection />
      </>
    );
  }
  return (
    <Row align="flex-start" gap={spacing.screen}>
      <Column isFlexible>
        {overview}
        <DueClientsSection />
      </Column>
      <Column isFlexible>{agenda}</Column>
    </Row>
  );
}

function TodaySkeleton(): ReactNode {
  const isTablet = useIsTablet();
  const section = (
    <>
      <Skeleton width={110} height={20} />
      <ListSkeleton />
    </>
  );

  return (
    <Row align="flex-start" gap={spacing.screen}>
      <Column isFlexible>
        <DayFiguresSkeleton />
        {section}
      </Column>
      {isTablet && <Column isFlexible>{section}</Column>}
    </Row>
  );
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, toLocalDateTime } = useFormatters();
  const { profile } = useBusiness();
  const { staffName } = useMembership();
  const isTablet = useIsTablet();
  const now = useNow();
  const { date, minute } = useMemo(() => toLocalDateTime(now), [now, toLocalDateTime]);
  const query = useGetTodayQuery(undefined, pollingOptions);

  return (
    <Screen
      header="tab"
      isFullWidth={isTablet}
      title={t(`today.greetings.${getDayPeriod(minute)}`, { name: getFirstName(staffName) })}
      subtitle={`${profile.name} · ${formatDate(date, 'weekdayMonthDay')}`}
      actions={
        <IconButton
          icon="help-circle"
          label={t('today.assistant')}
          onPress={() => navigation.navigate('Assistant')}
        />
      }
    >
      <QueryView query={query} skeleton={<TodaySkeleton />}>
        {(summary) => <TodayContent summary={summary} />}
      </QueryView>
    </Screen>
  );
}
