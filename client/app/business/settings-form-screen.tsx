import type { ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components';
import { useSubmit, useUnsavedChangesGuard } from '@/hooks';

interface SettingsFormScreenProps<Values extends FieldValues, Output extends FieldValues> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  children: ReactNode;
}

/** A form with a Save button that goes back, and a confirmation before discarding changes. */
export function SettingsFormScreen<Values extends FieldValues, Output extends FieldValues>({
  title,
  form,
  onSave,
  children,
}: SettingsFormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const { exitScreen } = useUnsavedChangesGuard(isDirty);
  const { submit, isSubmitting } = useSubmit(onSave, {
    form,
    successMessage: t('common.saved'),
    onSuccess: exitScreen,
  });

  return (
    <Screen
      title={title}
      isCard
      footer={
        <Button
          label={t('common.save')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}
