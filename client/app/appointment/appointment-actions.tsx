import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChargeButton, ReceiptAction } from '@/app/register/appointment-billing';
import { ActionButton, Divider, Row } from '@/components';
import { useAppNavigation, useDisclosure } from '@/hooks';
import type { Appointment } from '@/services/api/generated/api';

import { CancelSheet } from './cancel-sheet';
import { NoShowSheet, ReleaseTimeButton } from './no-show-sheet';
import { useAppointmentAccess } from './use-appointment-access';

/** The actions that the appointment's status and the user's role allow. */
export function AppointmentActions({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { canEdit, canMarkNoShow, canReleaseTime } = useAppointmentAccess(appointment);
  const noShowSheet = useDisclosure();
  const cancelSheet = useDisclosure();
  const { id, status } = appointment;

  return (
    <>
      <Divider />
      <Row>
        {canEdit && (
          <ActionButton
            requiresConnection
            icon="calendar"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditAppointment', { appointmentId: id })}
          />
        )}
        <ActionButton
          requiresConnection
          icon="repeat"
          label={t('appointment.sheet.rebook')}
          onPress={() => navigation.navigate('NewAppointment', { rebookAppointmentId: id })}
        />
        <ReceiptAction appointment={appointment} />
        {canMarkNoShow && (
          <ActionButton
            requiresConnection
            icon="user-x"
            label={t('appointment.statuses.no_show')}
            onPress={noShowSheet.open}
          />
        )}
        {canEdit && (
          <ActionButton
            requiresConnection
            icon="x"
            tone="danger"
            label={t('appointment.cancel.action')}
            onPress={cancelSheet.open}
          />
        )}
      </Row>
      <ChargeButton appointment={appointment} />
      {status === 'no_show' && canReleaseTime && <ReleaseTimeButton appointmentId={id} />}

      {noShowSheet.isOpen && <NoShowSheet appointment={appointment} onClose={noShowSheet.close} />}
      {cancelSheet.isOpen && <CancelSheet appointment={appointment} onClose={cancelSheet.close} />}
    </>
  );
}
