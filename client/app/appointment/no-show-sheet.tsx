import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '@kavua/common/format-contact';
import { DepositOutcomeNote } from '@/app/register/appointment-billing';
import { Button, SwitchRow } from '@/components';
import { useSubmit } from '@/hooks';
import {
  useReleaseRemainingTimeMutation,
  useUpdateAppointmentStatusMutation,
} from '@/services/api/generated/api';

import { ConfirmationSheet, type AppointmentPromptProps } from './confirmation-sheet';
import { useAppointmentAccess } from './use-appointment-access';

export function NoShowSheet({ appointment, onClose }: AppointmentPromptProps): ReactNode {
  const { t } = useTranslation();
  const { canReleaseTime } = useAppointmentAccess(appointment);
  const [updateStatus] = useUpdateAppointmentStatusMutation();
  const [releaseTime] = useReleaseRemainingTimeMutation();
  const [releasesTime, setReleasesTime] = useState(false);
  const { id, clientName } = appointment;

  async function markNoShow(): Promise<void> {
    await updateStatus({ id, statusUpdateInput: { status: 'no_show' } }).unwrap();
    if (releasesTime) await releaseTime({ id }).unwrap();
  }

  return (
    <ConfirmationSheet
      appointment={appointment}
      title={t('appointment.noShow.title', { name: getFirstName(clientName) })}
      confirmLabel={t('appointment.noShow.confirm')}
      declineLabel={t('common.back')}
      successMessage={t('appointment.noShow.done')}
      onConfirm={markNoShow}
      onClose={onClose}
    >
      {canReleaseTime && (
        <SwitchRow
          icon="unlock"
          title={t('appointment.noShow.release')}
          subtitle={t('appointment.noShow.releaseHint')}
          value={releasesTime}
          onChange={setReleasesTime}
        />
      )}
      <DepositOutcomeNote appointment={appointment} reason="no_show" />
    </ConfirmationSheet>
  );
}

export function ReleaseTimeButton({ appointmentId }: { appointmentId: string }): ReactNode {
  const { t } = useTranslation();
  const [releaseTime] = useReleaseRemainingTimeMutation();
  const { submit, isSubmitting } = useSubmit(() => releaseTime({ id: appointmentId }).unwrap(), {
    successMessage: t('appointment.noShow.released'),
  });

  return (
    <Button
      requiresConnection
      label={t('appointment.noShow.release')}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}
