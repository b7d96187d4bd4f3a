import type { ReactNode } from 'react';

import { Button, Sheet, Text } from '@/components';
import { useFormatters, useSubmit } from '@/hooks';
import type { Appointment } from '@/services/api/generated/api';

import { formatServiceNames } from './appointment-row';

export interface AppointmentPromptProps {
  appointment: Appointment;
  onClose: () => void;
}

interface ConfirmationSheetProps extends AppointmentPromptProps {
  title: string;
  confirmLabel: string;
  declineLabel: string;
  successMessage: string;
  /** The sheet closes when it resolves. */
  onConfirm: () => Promise<unknown>;
  /** The action's options and consequences. */
  children: ReactNode;
}

/** Confirms a destructive action on an appointment. */
export function ConfirmationSheet({
  appointment,
  title,
  confirmLabel,
  declineLabel,
  successMessage,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactNode {
  const { formatInstant } = useFormatters();
  const { submit, isSubmitting } = useSubmit(onConfirm, { successMessage, onSuccess: onClose });

  const footer = (
    <>
      <Button
        requiresConnection
        variant="danger"
        label={confirmLabel}
        isLoading={isSubmitting}
        onPress={submit}
      />
      <Button variant="secondary" label={declineLabel} onPress={onClose} />
    </>
  );

  return (
    <Sheet isOpen title={title} footer={footer} onClose={onClose}>
      <Text color="textSecondary">
        {`${formatServiceNames(appointment)} · ${formatInstant(appointment.startsAt)}`}
      </Text>
      {children}
    </Sheet>
  );
}
