import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LastUpdatedBanner } from '@/app/offline/last-updated-banner';
import { Button, Column, EmptyState, ErrorState, Screen } from '@/components';
import type { TabScreenProps } from '@/navigation/param-lists';
import { useListStaffQuery } from '@/services/api/generated/api';
import { useIsTablet } from '@/theme';

import { CalendarGrid } from './calendar-grid';
import { CalendarHeader } from './calendar-header';
import { CalendarList } from './calendar-list';
import { useStyles } from './calendar-screen-styles';
import { EmptyWeekCard } from './empty-week-card';
import { GridSkeleton } from './grid/grid-skeleton';
import { useCalendarNavigation } from './use-calendar-navigation';
import { useCalendarStaff } from './use-calendar-staff';
import { useCalendarWeek } from './use-calendar-week';
import { WeekStrip } from './week-strip';

export function CalendarScreen(props: TabScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const calendarNavigation = useCalendarNavigation(props);
  const { date, view, isTodayVisible, setDate, changePage, showToday } = calendarNavigation;
  const weekQuery = useCalendarWeek(date);
  const staffQuery = useListStaffQuery();
  const calendar = weekQuery.currentData;
  const calendarStaff = useCalendarStaff(calendar);
  const staff = calendarStaff.filteredStaff;
  const staffIds = staff.map((member) => member.id);
  const [isHintDismissed, setIsHintDismissed] = useState(false);
  const isGridEmpty = view !== 'list' && staff.length > 0 && calendar?.appointments.length === 0;

  function renderContent(): ReactNode {
    const failedQueries = [weekQuery, staffQuery].filter(
      (query) => query.error && !query.currentData,
    );
    if (failedQueries.length > 0) {
      const refetchQueries = (): void => failedQueries.forEach((query) => query.refetch());
      const [{ error, isFetching }] = failedQueries;
      return <ErrorState error={error} onRetry={refetchQueries} isRetrying={isFetching} />;
    }
    if (!staffQuery.currentData) {
      return (
        <Column isFlexible>
          <GridSkeleton columnCount={3} />
        </Column>
      );
    }
    if (staff.length === 0) {
      const message = t('calendar.noStaff.message');
      return <EmptyState icon="users" title={t('calendar.noStaff.title')} message={message} />;
    }
    return view === 'list' ? (
      <CalendarList calendar={calendar} date={date} staffIds={staffIds} onChangePage={changePage} />
    ) : (
      <CalendarGrid calendar={calendar} staff={staff} calendarNavigation={calendarNavigation} />
    );
  }

  return (
    <Screen
      header="none"
      isFullWidth
      isScrollable={false}
      hasOfflineBanner={false}
      avoidsKeyboard={false}
      style={styles.screen}
    >
      <CalendarHeader calendarNavigation={calendarNavigation} calendarStaff={calendarStaff} />
      <LastUpdatedBanner style={styles.banner} />
      {view !== 'week' && (
        <View style={styles.weekStrip}>
          <WeekStrip
            date={date}
            staffIds={calendarStaff.isFiltered ? staffIds : undefined}
            onSelectDate={setDate}
          />
        </View>
      )}
      {renderContent()}
      <View style={styles.floatingControls}>
        {isGridEmpty && isTodayVisible && !isHintDismissed && (
          <EmptyWeekCard onClose={() => setIsHintDismissed(true)} />
        )}
        {!isTablet && !isTodayVisible && (
          <Button
            isSmall
            icon="corner-up-left"
            label={t('calendar.backToToday')}
            onPress={showToday}
            style={styles.todayButton}
          />
        )}
      </View>
    </Screen>
  );
}
