import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components';
import { useSubmit, useUnsavedChangesGuard } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';

import { RemoveServiceButton } from './remove-service-button';
import { ServiceFields } from './service-fields';
import { useServiceForm } from './service-form';
import { useReportErrors } from './use-report-errors';
import { useSaveService } from './use-save-service';

export function EditServiceScreen({ route }: ScreenProps<'EditService'>): ReactNode {
  const { t } = useTranslation();
  const service = route.params?.service;
  const form = useServiceForm(service);
  const reportErrors = useReportErrors();
  const { exitScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const { submit, isSubmitting } = useSubmit(useSaveService(service?.id), {
    form,
    successMessage: t('services.saved'),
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
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit, reportErrors)}
        />
      }
    >
      <FormProvider {...form}>
        <ServiceFields />
      </FormProvider>
      {service && <RemoveServiceButton service={service} onRemoved={exitScreen} />}
    </Screen>
  );
}
