import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow } from '@/components';
import { useIsOffline, useSubmit } from '@/hooks';
import { useUpdateStaffStatusMutation, type StaffMember } from '@/services/api/generated/api';

/** Deactivates an active member after a confirmation, or reactivates a deactivated one. */
export function StatusControl({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { id, name, isActive } = member;
  const [updateStatus] = useUpdateStaffStatusMutation();
  const { submit, isSubmitting } = useSubmit(
    () => updateStatus({ id, staffStatusInput: { isActive: !isActive } }).unwrap(),
    {
      confirmation: isActive
        ? {
            title: t('staff.deactivation.title', { name }),
            message: t('staff.deactivation.message'),
            confirmLabel: t('staff.deactivation.action'),
            isDestructive: true,
          }
        : undefined,
      successMessage: t(isActive ? 'staff.deactivation.done' : 'staff.reactivation.done', { name }),
    },
  );

  if (!isActive) {
    return (
      <Button
        variant="tinted"
        icon="user-check"
        label={t('staff.reactivation.action')}
        requiresConnection
        isLoading={isSubmitting}
        onPress={submit}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="user-x"
        isDestructive
        title={t('staff.deactivation.action')}
        subtitle={t('staff.deactivation.hint')}
        hasChevron={false}
        isDisabled={isOffline || isSubmitting}
        onPress={submit}
      />
    </ListCard>
  );
}
