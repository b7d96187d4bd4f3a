import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen } from '@/components';
import { useSubmit, useUnsavedChangesGuard } from '@/hooks';
import { useCreateWaitlistEntryMutation } from '@/services/api/generated/api';

import { EntryFields } from './entry-fields';
import { anyStaffId, useEntryForm, type EntryValues } from './entry-form';

export function NewWaitlistEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useEntryForm();
  const { exitScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const [createEntry] = useCreateWaitlistEntryMutation();

  function saveEntry({ clientId, staffId, ...request }: EntryValues): Promise<unknown> {
    const waitlistEntryInput = {
      clientId,
      request: staffId === anyStaffId ? request : { ...request, staffId },
    };
    return createEntry({ waitlistEntryInput }).unwrap();
  }

  const { submit, isSubmitting } = useSubmit(saveEntry, {
    form,
    fieldPrefix: 'request.',
    successMessage: t('waitlist.added'),
    onSuccess: exitScreen,
  });

  return (
    <Screen
      header="close"
      title={t('waitlist.add')}
      footer={
        <Button
          label={t('waitlist.add')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <EntryFields form={form} />
      <Banner message={t('waitlist.howItWorks')} />
    </Screen>
  );
}
