import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Row } from '@/components';
import { useFormatters, useLanguage, useOpenRoute, useSubmit } from '@/hooks';
import {
  useDismissSkippedOccurrenceMutation,
  useGetClientFileQuery,
  type Appointment,
  type SkippedOccurrence,
} from '@/services/api/generated/api';

import { RowButton } from './row-button';

export function HealthAlertRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { language } = useLanguage();
  const { formatTime } = useFormatters();
  const { id, clientId, clientName, items } = appointment;
  const alerts = useGetClientFileQuery({ id: clientId }).currentData?.healthAlerts ?? [];
  const alertText = alerts.map((alert) => alert.label[language]).join(', ');

  return (
    <ListRow
      isLeadingOptional
      icon="alert-triangle"
      tone="danger"
      title={alertText ? `${clientName}: ${alertText}` : clientName}
      subtitle={t('today.tasks.declaration', { time: formatTime(items[0].startMinute) })}
      onPress={() => openRoute('AppointmentSheet', { appointmentId: id })}
      action={
        <RowButton
          label={t('today.tasks.read')}
          clientName={clientName}
          onPress={() => openRoute('ClientFile', { clientId, tab: 'forms' })}
        />
      }
    />
  );
}

export function MissingFormRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { formatTime } = useFormatters();
  const { id, clientId, clientName, items } = appointment;

  return (
    <ListRow
      isLeadingOptional
      icon="file-text"
      tone="warning"
      title={t('today.tasks.unsigned', { name: clientName })}
      subtitle={t('today.tasks.declaration', { time: formatTime(items[0].startMinute) })}
      onPress={() => openRoute('AppointmentSheet', { appointmentId: id })}
      action={
        <RowButton
          label={t('today.tasks.sign')}
          clientName={clientName}
          onPress={() => openRoute('SignForm', { clientId })}
        />
      }
    />
  );
}

export function SkippedOccurrenceRow({ occurrence }: { occurrence: SkippedOccurrence }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { formatDate } = useFormatters();
  const [dismissOccurrence] = useDismissSkippedOccurrenceMutation();
  const { id, clientId, clientName, date, reason } = occurrence;
  const dismissal = useSubmit(() => dismissOccurrence({ id }).unwrap());

  return (
    <ListRow
      isLeadingOptional
      icon="repeat"
      tone="violet"
      title={clientName}
      subtitle={t('today.tasks.skipped', {
        date: formatDate(date, 'monthDay'),
        reason: t(`appointment.skipReasons.${reason}`),
      })}
      action={
        <Row gap={0}>
          <IconButton
            isPlain
            requiresConnection
            icon="x"
            label={`${t('today.tasks.dismiss')}: ${clientName}`}
            isDisabled={dismissal.isSubmitting}
            onPress={dismissal.submit}
          />
          <RowButton
            label={t('today.book')}
            clientName={clientName}
            onPress={() => openRoute('NewAppointment', { clientId, date })}
          />
        </Row>
      }
    />
  );
}
