import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LatestNoteRow } from '@/app/clients/latest-note-row';
import { DepositRow, hasDepositRow } from '@/app/register/appointment-billing';
import { ListRow, RowList } from '@/components';
import { useFormatters } from '@/hooks';
import type { Appointment, AppointmentItem } from '@/services/api/generated/api';

import { ItemRow } from './item-row';

/** The sheet's rows: items, deposit, note and the client's latest treatment note. */
export function AppointmentDetails({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDate, formatTimeRange } = useFormatters();
  const { id, clientId, date, items, note, intervalWeeks, source } = appointment;
  const bookingDetails = [
    intervalWeeks !== undefined && t('appointment.recurrence.interval', { count: intervalWeeks }),
    source === 'online' && t('appointment.sheet.bookedOnline'),
  ];

  function renderItem(item: AppointmentItem, index: number): ReactNode {
    const timeRange = formatTimeRange(item.startMinute, item.startMinute + item.durationMinutes);
    return (
      <ItemRow
        key={item.id}
        item={item}
        details={
          index === 0
            ? [`${formatRelativeDate(date)} ${timeRange}`, ...bookingDetails]
            : [timeRange]
        }
        value={formatMoney(item.priceAgorot)}
      />
    );
  }

  return (
    <RowList>
      {items.map(renderItem)}
      {hasDepositRow(appointment) && <DepositRow appointment={appointment} />}
      {note !== '' && (
        <ListRow icon="message-square" title={t('appointment.note.title')} subtitle={note} />
      )}
      <LatestNoteRow clientId={clientId} appointmentId={id} />
    </RowList>
  );
}
