import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@kavua/common/join-details';
import { ListRow, Text } from '@/components';
import { useAppNavigation, useFormatters } from '@/hooks';
import type { Appointment } from '@/services/api/generated/api';

import { AppointmentStatusBadge } from './appointment-status-badge';
import { useStaffNames } from './use-staff-names';

interface AppointmentRowProps {
  appointment: Appointment;
  showDate?: boolean;
}

export function formatServiceNames({ items }: Appointment): string {
  return items.map((item) => item.serviceName).join(' + ');
}

/** A list row that opens the appointment's sheet. */
export function AppointmentRow({ appointment, showDate }: AppointmentRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate, formatTime } = useFormatters();
  const staffNames = useStaffNames(appointment);
  const { id, clientName, date, items, status } = appointment;

  return (
    <ListRow
      title={clientName}
      subtitle={joinDetails(formatServiceNames(appointment), ...staffNames)}
      leading={
        <View style={showDate ? styles.dateColumn : undefined}>
          {showDate && <Text preset="caption">{formatDate(date, 'monthDay')}</Text>}
          <Text preset="label" style={styles.time}>
            {formatTime(items[0].startMinute)}
          </Text>
        </View>
      }
      trailing={<AppointmentStatusBadge status={status} />}
      onPress={() => navigation.navigate('AppointmentSheet', { appointmentId: id })}
    />
  );
}

const styles = StyleSheet.create({
  dateColumn: { minWidth: 48 },
  time: { fontVariant: ['tabular-nums'] },
});
