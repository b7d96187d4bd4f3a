import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import type { AppointmentStatus } from '@/services/api/generated/api';
import type { ToneName } from '@/theme';

const statusTones: Record<AppointmentStatus, ToneName> = {
  requested: 'warning',
  booked: 'blue',
  confirmed: 'success',
  arrived: 'violet',
  completed: 'neutral',
  cancelled: 'neutral',
  no_show: 'danger',
};

export function AppointmentStatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`appointment.statuses.${status}`)} tone={statusTones[status]} />;
}
