import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, SectionHeader } from '@/components';
import { useSubmit } from '@/hooks';
import { useUpdateServiceMutation, type Service } from '@/services/api/generated/api';

import { ServiceRow } from './service-row';

function RestoreButton({
  service: { id, isArchived, ...serviceInput },
}: {
  service: Service;
}): ReactNode {
  const { t } = useTranslation();
  const [updateService] = useUpdateServiceMutation();
  const { submit, isSubmitting } = useSubmit(() => updateService({ id, serviceInput }).unwrap(), {
    successMessage: t('services.restored'),
  });

  return (
    <Button
      variant="tinted"
      isSmall
      label={t('services.restore')}
      accessibilityLabel={t('services.restoreNamed', { name: serviceInput.name })}
      requiresConnection
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}

export function ArchivedServices({ services }: { services: Service[] }): ReactNode {
  const { t } = useTranslation();
  if (services.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('services.archived')} />
      <ListCard>
        {services.map((service) => (
          <ServiceRow
            key={service.id}
            service={service}
            action={<RestoreButton service={service} />}
          />
        ))}
      </ListCard>
    </>
  );
}
