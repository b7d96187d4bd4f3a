import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormSwitchRow, ListCard, QueryView, Screen } from '@/components';
import { useServices, useSubmit, useUnsavedChangesGuard } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import {
  useCreateServiceMutation,
  useDeleteServiceMutation,
  useListServicesQuery,
  useUpdateServiceMutation,
  type Service,
  type ServiceInput,
} from '@/services/api/generated/api';

import { ProcessingTimeFields } from './processing-time-fields';
import { ServiceBasicFields } from './service-basic-fields';
import { listCategories } from './service-catalog';
import { useServiceForm } from './service-form';
import { ServiceStaffFields } from './service-staff-fields';

export function EditServiceScreen({ route }: ScreenProps<'EditService'>): ReactNode {
  const query = useListServicesQuery();
  if (query.data)
    return <ServiceEditor service={query.data.find(({ id }) => id === route.params?.serviceId)} />;

  return (
    <Screen header="close">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function ServiceEditor({ service }: { service?: Service }): ReactNode {
  const { t } = useTranslation();
  const { activeServices } = useServices();
  const form = useServiceForm(service);
  const { exitScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();
  const [deleteService] = useDeleteServiceMutation();

  const saving = useSubmit(
    (serviceInput: ServiceInput) =>
      (service
        ? updateService({ id: service.id, serviceInput })
        : createService({ serviceInput })
      ).unwrap(),
    { form, successMessage: t('services.saved'), onSuccess: exitScreen },
  );
  const removal = useSubmit((id: string) => deleteService({ id }).unwrap(), {
    confirmation: service && {
      title: t('services.removeTitle', { name: service.name }),
      message: t('services.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('services.removed'),
    onSuccess: exitScreen,
  });

  return (
    <Screen
      header="close"
      title={t(service ? 'services.edit' : 'services.new')}
      footer={
        <Button
          label={t('common.save')}
          requiresConnection
          isLoading={saving.isSubmitting}
          onPress={form.handleSubmit(saving.submit)}
        />
      }
    >
      <FormProvider {...form}>
        <ServiceBasicFields categories={listCategories(activeServices)} />
        <ListCard>
          <FormSwitchRow
            control={form.control}
            name="requiresHealthForm"
            icon="clipboard"
            tone="blue"
            title={t('services.form.healthForm')}
            subtitle={t('services.form.healthFormHint')}
          />
          <ProcessingTimeFields />
        </ListCard>
        <ServiceStaffFields />
      </FormProvider>
      {service && (
        <Button
          variant="dangerLink"
          icon="trash-2"
          label={t('services.remove')}
          requiresConnection
          isLoading={removal.isSubmitting}
          onPress={() => removal.submit(service.id)}
        />
      )}
    </Screen>
  );
}
