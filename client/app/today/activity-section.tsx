import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatServiceNames } from '@/app/appointment/appointment-row';
import { ListCard, ListRow, SectionHeader, Text } from '@/components';
import { useFormatters, useNow, useOpenRoute } from '@/hooks';
import type { BookingActivity } from '@/services/api/generated/api';

export function ActivitySection({ activity }: { activity: BookingActivity[] }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const now = useNow();
  const { formatRelativeDate, formatTime } = useFormatters();
  if (activity.length === 0) return null;

  function formatElapsedTime(instant: string): string {
    const minutes = Math.floor((now - Date.parse(instant)) / 60_000);
    const hours = Math.floor(minutes / 60);
    if (minutes < 1) return t('today.activity.justNow');
    if (hours < 1) return t('today.activity.minutesAgo', { minutes });
    if (hours < 24) return t('today.activity.hoursAgo', { count: hours });
    return t('today.activity.daysAgo', { count: Math.floor(hours / 24) });
  }

  function renderRow({ appointment, occurredAt }: BookingActivity): ReactNode {
    const { id, clientName, date, items, status } = appointment;
    const isCancelled = status === 'cancelled';
    const timeText = `${formatRelativeDate(date)} ${formatTime(items[0].startMinute)}`;
    return (
      <ListRow
        key={id}
        icon={isCancelled ? 'x' : 'globe'}
        tone={isCancelled ? 'neutral' : 'success'}
        title={t(isCancelled ? 'today.activity.cancelled' : 'today.activity.booked', {
          name: clientName,
        })}
        subtitle={`${formatServiceNames(appointment)} · ${timeText}`}
        trailing={<Text preset="caption">{formatElapsedTime(occurredAt)}</Text>}
        onPress={() => openRoute('AppointmentSheet', { appointmentId: id })}
      />
    );
  }

  return (
    <>
      <SectionHeader isLarge title={t('today.activity.title')} />
      <ListCard>{activity.map(renderRow)}</ListCard>
    </>
  );
}
