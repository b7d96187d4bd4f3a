import type { ReactElement } from 'react';
import { Clock, Heart, X } from 'react-feather';
import { useTranslation } from 'react-i18next';

import type { ManagedAppointment } from '@/api/generated/schema';
import { Card } from '@/components/card';
import { PhoneRow } from '@/components/contact-rows';
import { StatusPage, type StatusAppearance } from '@/layout/status-page';

import { BookAgainButton } from '../book-again-button';
import type { EndedState } from './get-ended-state';
import { ManagedAppointmentCard } from './managed-appointment-card';

const appearances: Record<EndedState, StatusAppearance> = {
  client: { icon: X },
  business: { icon: X, tone: 'danger' },
  hold_expired: { icon: Clock, tone: 'warning' },
  no_show: { icon: Clock },
  past: { icon: Heart, tone: 'success' },
};

interface EndedAppointmentPageProps {
  appointment: ManagedAppointment;
  state: EndedState;
}

export function EndedAppointmentPage({
  appointment,
  state,
}: EndedAppointmentPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPage
      {...appearances[state]}
      title={t(`appointment.ended.${state}.title`)}
      message={t(`appointment.ended.${state}.message`)}
      actions={<BookAgainButton />}
    >
      <ManagedAppointmentCard appointment={appointment} tone="neutral" />
      <Card>
        <PhoneRow title={t('common.callBusiness')} />
      </Card>
    </StatusPage>
  );
}
