import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftDate, type LocalDate } from '@kavua/common/local-date';
import { DepositSheet } from '@/app/register/deposit-sheet';
import { useAppNavigation, useFormatters, useServices, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useGetClientFileQuery, type Appointment } from '@/services/api/generated/api';

import { AppointmentForm } from './appointment-form';
import { FormFrame, FormLoader } from './form-loader';
import { createEmptyValues, getFormClient, toItemInputs, type FormValues } from './form-values';
import { defaultRebookWeekCount, getRebookBaseDate } from './rebook-dates';
import { useAppointment } from './use-appointment';
import { useAppointmentForm } from './use-appointment-form';
import { useItemDrafts } from './use-item-drafts';
import { useSaveAppointment } from './use-save-appointment';
import { useUsualItems } from './use-usual-items';

interface NewFormProps {
  initialValues: FormValues;
  preferredStaffId?: string;
  rebookBaseDate?: LocalDate;
}

function NewForm({ initialValues, ...formProps }: NewFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { toInstant } = useFormatters();
  const { createAppointment } = useSaveAppointment();
  // The new appointment, while the user records its deposit.
  const [booked, setBooked] = useState<Appointment>();
  const form = useAppointmentForm({
    initialValues,
    save: ({ client, items, date, startMinute, note, recurrence, depositChoice }) =>
      createAppointment({
        clientId: client.id,
        startsAt: toInstant({ date, minute: startMinute }),
        items: toItemInputs(items),
        note,
        recurrence: recurrence ?? undefined,
        requestDeposit: depositChoice === 'request',
      }),
    onSaved: finishBooking,
  });
  const hasInitialItems = initialValues.items.length > 0;
  const { hasNoUsualItems } = useUsualItems(
    form,
    hasInitialItems ? undefined : form.values.client?.id,
    formProps.preferredStaffId,
  );

  function finishBooking(appointment: Appointment): void {
    if (form.values.depositChoice === 'record' && appointment.depositAgorot > 0)
      setBooked(appointment);
    else navigation.goBack();
  }

  return (
    <>
      <AppointmentForm {...formProps} form={form} showsServiceChips={hasNoUsualItems} />
      {booked && (
        <DepositSheet {...booked} appointmentId={booked.id} onClose={() => navigation.goBack()} />
      )}
    </>
  );
}

function ClientForm({ clientId, ...props }: NewFormProps & { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetClientFileQuery({ id: clientId });

  return (
    <FormLoader title={t('appointment.form.newTitle')} query={query}>
      {({ client }) => <NewForm {...props} initialValues={{ ...props.initialValues, client }} />}
    </FormLoader>
  );
}

function RebookForm({ appointmentId }: { appointmentId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { repeatItems, isLoading } = useItemDrafts();
  const query = useAppointment(appointmentId);
  const currentData = isLoading ? undefined : query.currentData;

  function renderForm(appointment: Appointment): ReactNode {
    const baseDate = getRebookBaseDate(appointment.date, today);
    const initialValues = {
      ...createEmptyValues(shiftDate(baseDate, defaultRebookWeekCount * 7)),
      client: getFormClient(appointment),
      items: repeatItems(appointment.items),
    };
    return <NewForm initialValues={initialValues} rebookBaseDate={baseDate} />;
  }

  return (
    <FormLoader title={t('appointment.form.newTitle')} query={{ ...query, currentData }}>
      {renderForm}
    </FormLoader>
  );
}

export function NewAppointmentScreen({ route }: ScreenProps<'NewAppointment'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const {
    date = today,
    startMinute = null,
    staffId,
    clientId,
    serviceId,
    rebookAppointmentId,
  } = route.params ?? {};
  const { createItem, isLoading } = useItemDrafts();
  const items = useServices()
    .activeServices.filter((service) => service.id === serviceId)
    .flatMap((service) => createItem(service, [staffId]) ?? []);
  const formProps = {
    initialValues: { ...createEmptyValues(date), startMinute, items },
    preferredStaffId: staffId,
  };

  if (rebookAppointmentId) return <RebookForm appointmentId={rebookAppointmentId} />;
  if (serviceId && isLoading) return <FormFrame title={t('appointment.form.newTitle')} />;
  return clientId ? <ClientForm {...formProps} clientId={clientId} /> : <NewForm {...formProps} />;
}
