import { formatMoney } from '@kavua/common/format-money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedAppointment } from '@/api/generated/schema';
import { AppointmentCard } from '@/components/appointment-card';
import { CardRow } from '@/components/card';
import type { PageTone } from '@/theme/tones';

interface ManagedAppointmentCardProps {
  appointment: ManagedAppointment;
  tone?: PageTone;
}

/** The appointment, and the state of its deposit once that is paid. */
export function ManagedAppointmentCard({
  appointment,
  tone,
}: ManagedAppointmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { clientName, depositStatus, depositAgorot } = appointment;
  return (
    <AppointmentCard appointment={appointment} subtitle={clientName} tone={tone}>
      {depositStatus !== 'none' && depositStatus !== 'requested' && (
        <CardRow title={t('deposit.label')} subtitle={t(`deposit.statuses.${depositStatus}`)}>
          {formatMoney(depositAgorot)}
        </CardRow>
      )}
    </AppointmentCard>
  );
}
