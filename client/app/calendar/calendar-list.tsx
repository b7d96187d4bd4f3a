import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { LocalDate } from '@kavua/common/local-date';
import { AppointmentRow } from '@/app/appointment/appointment-row';
import { EmptyState, ListCard, ListSkeleton, Row, Text } from '@/components';
import { useAppNavigation, useFormatters } from '@/hooks';
import type { Calendar } from '@/services/api/generated/api';
import { createStyles, maxWidths, spacing } from '@/theme';

import { getBookedPercent } from './booked-percent';
import { usePageSwipe } from './use-page-swipe';

interface DayAppointmentsProps {
  /** Undefined while the week loads. */
  calendar: Calendar | undefined;
  date: LocalDate;
  staffIds: string[];
}

function DayAppointments({ calendar, date, staffIds }: DayAppointmentsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatRelativeDate } = useFormatters();
  const day = calendar?.days.find((each) => each.date === date);
  if (!calendar || !day) return <ListSkeleton />;

  const percent = getBookedPercent(day, staffIds);
  const appointments = calendar.appointments
    .filter((appointment) => appointment.date === date)
    .filter(({ items }) => items.some((item) => staffIds.includes(item.staffId)))
    .sort((first, second) => first.items[0].startMinute - second.items[0].startMinute);

  if (appointments.length === 0) {
    return (
      <EmptyState
        icon={percent === null ? 'moon' : 'calendar'}
        title={t(percent === null ? 'calendar.closedDay' : 'calendar.emptyDay')}
        action={{
          label: t('calendar.bookAppointment'),
          onPress: () => navigation.navigate('NewAppointment', { date }),
        }}
      />
    );
  }

  return (
    <>
      <Row canWrap justify="space-between" align="baseline" gap={spacing.tiny}>
        <Text role="heading" preset="heading">
          {formatRelativeDate(date)}
        </Text>
        <Text color="textSecondary">
          {t('calendar.appointmentCount', { count: appointments.length })}
          {percent !== null && ` · ${t('calendar.load', { percent })}`}
        </Text>
      </Row>
      <ListCard>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </ListCard>
    </>
  );
}

/** The list view: one day's appointments in order of their start. */
export function CalendarList({
  onChangePage,
  ...props
}: DayAppointmentsProps & { onChangePage: (step: number) => void }): ReactNode {
  const styles = useStyles();
  const { swipeGesture, pageStyle } = usePageSwipe(onChangePage);

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.list}>
        <ScrollView key={props.date} contentContainerStyle={styles.scrollContent}>
          <Animated.View style={[styles.content, pageStyle]}>
            <DayAppointments {...props} />
          </Animated.View>
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: {
    flex: 1,
    marginTop: spacing.small,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: maxWidths.content,
    gap: spacing.gap,
    padding: spacing.screen,
  },
}));
