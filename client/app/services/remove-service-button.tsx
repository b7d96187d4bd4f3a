import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useSubmit } from '@/hooks';
import { useDeleteServiceMutation, type Service } from '@/services/api/generated/api';

interface RemoveServiceButtonProps {
  service: Service;
  onRemoved: () => void;
}

export function RemoveServiceButton({
  service: { id, name },
  onRemoved,
}: RemoveServiceButtonProps): ReactNode {
  const { t } = useTranslation();
  const [deleteService] = useDeleteServiceMutation();
  const { submit, isSubmitting } = useSubmit(() => deleteService({ id }).unwrap(), {
    confirmation: {
      title: t('services.removeTitle', { name }),
      message: t('services.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('services.removed'),
    onSuccess: onRemoved,
  });

  return (
    <Button
      variant="dangerLink"
      icon="trash-2"
      label={t('services.remove')}
      requiresConnection
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}
