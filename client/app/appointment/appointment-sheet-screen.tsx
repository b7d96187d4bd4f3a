import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthAlert } from '@/app/forms/health-alert';
import { Column, OfflineBanner, QueryView, Row, SheetScreen, Skeleton } from '@/components';
import type { ScreenProps } from '@/navigation/param-lists';
import type { Appointment } from '@/services/api/generated/api';
import { radii, sizes } from '@/theme';

import { AppointmentActions } from './appointment-actions';
import { AppointmentDetails } from './appointment-details';
import { ClientHeader } from './client-header';
import { StatusSection } from './status-section';
import { useAppointment } from './use-appointment';

function SheetSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <Column accessible aria-busy aria-label={t('common.loading')}>
      <Row>
        <Skeleton width={48} height={48} radius={radii.pill} />
        <Skeleton width="45%" height={18} />
      </Row>
      <Skeleton height={sizes.touchTarget} radius={radii.card} />
      <Skeleton height={192} radius={radii.card} />
      <Skeleton height={sizes.control} radius={radii.card} />
    </Column>
  );
}

function renderContent(appointment: Appointment): ReactNode {
  const { clientId, hasHealthAlert, isFormMissing } = appointment;

  return (
    <>
      <OfflineBanner />
      <StatusSection appointment={appointment} />
      {(hasHealthAlert || isFormMissing) && (
        <HealthAlert {...{ clientId, hasHealthAlert, isFormMissing }} />
      )}
      <AppointmentDetails appointment={appointment} />
    </>
  );
}

export function AppointmentSheetScreen({ route }: ScreenProps<'AppointmentSheet'>): ReactNode {
  const query = useAppointment(route.params.appointmentId);
  const appointment = query.currentData;

  return (
    <SheetScreen
      toolbar={appointment && <ClientHeader appointment={appointment} />}
      footer={appointment && <AppointmentActions appointment={appointment} />}
    >
      <QueryView isCompact query={query} skeleton={<SheetSkeleton />}>
        {renderContent}
      </QueryView>
    </SheetScreen>
  );
}
