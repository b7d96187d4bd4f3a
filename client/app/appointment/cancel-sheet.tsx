import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '@kavua/common/format-contact';
import { DepositOutcomeNote } from '@/app/register/appointment-billing';
import { Banner, SegmentedControl, Text } from '@/components';
import {
  useCancelAppointmentMutation,
  type CancellationInput,
  type SeriesScope,
} from '@/services/api/generated/api';

import { ConfirmationSheet, type AppointmentPromptProps } from './confirmation-sheet';

const reasons = ['client', 'business'] as const;
const scopes = ['single', 'following'] as const;

export function CancelSheet({ appointment, onClose }: AppointmentPromptProps): ReactNode {
  const { t } = useTranslation();
  const [cancelAppointment] = useCancelAppointmentMutation();
  const [reason, setReason] = useState<CancellationInput['reason']>('client');
  const [scope, setScope] = useState<SeriesScope>('single');
  const name = getFirstName(appointment.clientName);

  return (
    <ConfirmationSheet
      appointment={appointment}
      title={t('appointment.cancel.title', { name })}
      confirmLabel={t(`appointment.cancel.confirm.${scope}`)}
      declineLabel={t('appointment.cancel.decline')}
      successMessage={t(`appointment.cancel.done.${scope}`)}
      onConfirm={() =>
        cancelAppointment({ id: appointment.id, cancellationInput: { reason, scope } }).unwrap()
      }
      onClose={onClose}
    >
      <Text preset="label">{t('appointment.cancel.reason')}</Text>
      <SegmentedControl
        options={reasons.map((value) => ({
          value,
          label: t(`appointment.cancel.reasons.${value}`),
        }))}
        value={reason}
        onChange={setReason}
      />
      {appointment.seriesId && (
        <>
          <Text preset="label">{t('appointment.cancel.scope')}</Text>
          <SegmentedControl
            options={scopes.map((value) => ({ value, label: t(`appointment.scope.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        </>
      )}
      <DepositOutcomeNote appointment={appointment} reason={reason} />
      {appointment.clientPhone && (
        <Banner icon="message-circle" message={t('appointment.cancel.notice', { name })} />
      )}
    </ConfirmationSheet>
  );
}
