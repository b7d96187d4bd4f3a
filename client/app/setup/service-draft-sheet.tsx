import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ServiceBasicFields } from '@/app/services/service-basic-fields';
import { useServiceForm } from '@/app/services/service-form';
import { Button, Sheet } from '@/components';
import { useGuardedClose } from '@/hooks';
import type { ServiceInput } from '@/services/api/generated/api';

interface ServiceDraftSheetProps {
  service?: ServiceInput;
  categories: string[];
  onApply: (service: ServiceInput) => void;
  onClose: () => void;
}

export function ServiceDraftSheet({
  service,
  categories,
  onApply,
  onClose,
}: ServiceDraftSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useServiceForm(service);
  const closeSheet = useGuardedClose(form.formState.isDirty, onClose);

  return (
    <Sheet
      isOpen
      title={t(service ? 'services.edit' : 'services.new')}
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={form.handleSubmit(onApply)} />}
    >
      <FormProvider {...form}>
        <ServiceBasicFields categories={categories} />
      </FormProvider>
    </Sheet>
  );
}
