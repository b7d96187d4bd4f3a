import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SegmentedControl } from '@/components';
import { useIsOffline } from '@/hooks';
import type { Appointment } from '@/services/api/generated/api';

import { useStatusChange } from './use-status-change';

const selectableStatuses = ['booked', 'confirmed', 'arrived'] as const;

/** A control for an open appointment's status, or a banner that explains any other status. */
export function StatusSection({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { displayedStatus, changeStatus } = useStatusChange(appointment);
  const { status, cancellationReason } = appointment;

  switch (status) {
    case 'requested':
      return (
        <Banner
          tone="warning"
          icon="clock"
          title={t('appointment.sheet.requested')}
          message={t('appointment.sheet.requestedHint')}
        />
      );
    case 'completed':
      return <Banner tone="success" icon="check-circle" title={t('appointment.sheet.completed')} />;
    case 'cancelled':
      return (
        <Banner
          icon="x-circle"
          title={t('appointment.sheet.cancelled')}
          message={
            cancellationReason && t(`appointment.sheet.cancellationReasons.${cancellationReason}`)
          }
        />
      );
    case 'no_show':
      return (
        <Banner
          tone="danger"
          icon="user-x"
          title={t('appointment.noShow.marked')}
          action={
            isOffline
              ? undefined
              : { label: t('appointment.noShow.undo'), onPress: () => changeStatus('booked') }
          }
        />
      );
    default:
      return (
        <SegmentedControl
          options={selectableStatuses.map((value) => ({
            value,
            label: t(`appointment.statuses.${value}`),
          }))}
          value={displayedStatus}
          isDisabled={isOffline}
          onChange={(newStatus) => newStatus !== status && changeStatus(newStatus)}
        />
      );
  }
}
