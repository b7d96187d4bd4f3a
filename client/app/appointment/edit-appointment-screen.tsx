import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useAppNavigation, useFormatters } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import type { ApiError } from '@/services/api/api-error';
import { useGetAppointmentQuery, type Appointment } from '@/services/api/generated/api';

import { AppointmentForm } from './appointment-form';
import { FormLoader } from './form-loader';
import { diffValues, toFormValues, toItemInputs } from './form-values';
import { SeriesScopeSheet } from './series-scope-sheet';
import { useAppointmentForm } from './use-appointment-form';
import { useSaveAppointment } from './use-save-appointment';

function EditForm({ initialAppointment }: { initialAppointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatInstant, toInstant } = useFormatters();
  const { updateAppointment, scopeSheetProps } = useSaveAppointment();
  // The version that the edits are based on. A refetch must not replace it unnoticed.
  const [appointment, setAppointment] = useState(initialAppointment);
  const [wasOutdated, setWasOutdated] = useState(false);

  const form = useAppointmentForm({
    initialValues: toFormValues(appointment),
    save: ({ items, date, startMinute, note, recurrence }) =>
      updateAppointment(appointment, {
        startsAt: toInstant({ date, minute: startMinute }),
        items: toItemInputs(items),
        note,
        ...(recurrence && { recurrence, scope: 'following' }),
      }),
    onSaved: () => navigation.goBack(),
    onError: rebaseEdits,
  });

  /** Applies the user's edits to the current version that an `outdated_version` error carries. */
  function rebaseEdits({ code, appointment: currentAppointment }: ApiError): boolean {
    if (code !== 'outdated_version' || !currentAppointment) return false;
    const edits = diffValues(toFormValues(appointment), form.values);
    form.onChange({ ...toFormValues(currentAppointment), ...edits });
    setAppointment(currentAppointment);
    setWasOutdated(true);
    return true;
  }

  function renderBanner(): ReactNode {
    if (!appointment.isEditable) {
      const status = t(`appointment.statuses.${appointment.status}`);
      return <Banner tone="danger" message={t('appointment.form.notEditable', { status })} />;
    }
    if (!wasOutdated) return null;
    return (
      <Banner
        tone="warning"
        icon="refresh-cw"
        title={t('appointment.form.outdated')}
        message={t('appointment.form.outdatedHint', { time: formatInstant(appointment.startsAt) })}
      />
    );
  }

  return (
    <>
      <AppointmentForm form={form} appointment={appointment} banner={renderBanner()} />
      <SeriesScopeSheet {...scopeSheetProps} />
    </>
  );
}

export function EditAppointmentScreen({ route }: ScreenProps<'EditAppointment'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetAppointmentQuery({ id: route.params.appointmentId });

  return (
    <FormLoader title={t('appointment.form.editTitle')} query={query}>
      {(appointment) => <EditForm initialAppointment={appointment} />}
    </FormLoader>
  );
}
