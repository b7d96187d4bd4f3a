import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow, ListCard } from '@/components';
import { useServices } from '@/hooks';

import { ProcessingTimeFields } from './processing-time-fields';
import { ServiceBasicFields } from './service-basic-fields';
import { listCategories } from './service-catalog';
import type { ServiceFormValues } from './service-form';
import { ServiceStaffFields } from './service-staff-fields';

/** All of a service's fields, for the enclosing `FormProvider`. */
export function ServiceFields(): ReactNode {
  const { t } = useTranslation();
  const { activeServices } = useServices();
  const { control } = useFormContext<ServiceFormValues>();

  return (
    <>
      <ServiceBasicFields categories={listCategories(activeServices)} />
      <ListCard>
        <FormSwitchRow
          control={control}
          name="requiresHealthForm"
          icon="clipboard"
          tone="blue"
          title={t('services.form.healthForm')}
          subtitle={t('services.form.healthFormHint')}
        />
        <ProcessingTimeFields />
      </ListCard>
      <ServiceStaffFields />
    </>
  );
}
