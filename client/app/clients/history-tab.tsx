import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@kavua/common/join-details';
import { countDaysBetween, getYear } from '@kavua/common/local-date';
import { Column, EmptyState, ListCard, ListRow, QueryView, Text } from '@/components';
import { LoadMoreButton } from '@/components/load-more-button';
import { useAppNavigation, useFormatters, useToday } from '@/hooks';
import type { HistoryEntry, HistorySale } from '@/services/api/generated/api';

import { formatServiceNames } from '../appointment/appointment-row';
import { AppointmentStatusBadge } from '../appointment/appointment-status-badge';
import { useStaffNames } from '../appointment/use-staff-names';
import { ActivePunchCards } from '../register/client-punch-cards';
import { useListHistoryPagesInfiniteQuery } from './client-file-api';

const maxDaysWithoutYear = 182;

export function HistoryTab({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListHistoryPagesInfiniteQuery(clientId);
  const bookAction = {
    label: t('clients.history.bookFirst'),
    requiresConnection: true,
    onPress: () => navigation.navigate('NewAppointment', { clientId }),
  };

  return (
    <>
      <ActivePunchCards clientId={clientId} />
      <QueryView query={query} isCompact>
        {({ pages }) =>
          pages[0].entries.length === 0 ? (
            <EmptyState
              isCompact
              icon="calendar"
              title={t('clients.history.empty')}
              action={bookAction}
            />
          ) : (
            <ListCard>
              {pages
                .flatMap((page) => page.entries)
                .map((entry) => (
                  <HistoryRow key={entry.appointment.id} entry={entry} />
                ))}
            </ListCard>
          )
        }
      </QueryView>
      <LoadMoreButton query={query} />
    </>
  );
}

function HistoryRow({
  entry: { appointment, sale, photoCount },
}: {
  entry: HistoryEntry;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatMoney, formatTime } = useFormatters();
  const staffNames = useStaffNames(appointment);
  const { id, date, items, status } = appointment;
  const needsYear = Math.abs(countDaysBetween(useToday(), date)) > maxDaysWithoutYear;

  function describeSale({ totalAgorot, methods, punchCardVisit }: HistorySale): string[] {
    const methodNames = methods
      .filter((method) => method !== 'deposit_credit')
      .map((method) => t(`register.methods.${method}`));
    return [
      ...(punchCardVisit ? [t('register.punchCardVisit', { visit: punchCardVisit })] : []),
      ...(totalAgorot > 0 || !punchCardVisit ? [formatMoney(totalAgorot), ...methodNames] : []),
    ];
  }

  const details = sale ? describeSale(sale) : [formatTime(items[0].startMinute), ...staffNames];
  if (photoCount > 0) details.push(t('clients.history.photoCount', { count: photoCount }));

  return (
    <ListRow
      title={formatServiceNames(appointment)}
      subtitle={joinDetails(...details)}
      leading={
        <Column gap={0} align="center" style={styles.date}>
          <Text preset="caption" style={styles.month}>
            {formatDate(date, 'month')}
          </Text>
          <Text preset="subheading">{formatDate(date, 'day')}</Text>
          {needsYear && <Text preset="caption">{getYear(date)}</Text>}
        </Column>
      }
      trailing={<AppointmentStatusBadge status={status} />}
      onPress={() => navigation.navigate('AppointmentSheet', { appointmentId: id })}
    />
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 36, marginVertical: -4 },
  month: { textTransform: 'uppercase' },
});
