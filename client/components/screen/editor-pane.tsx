import { useEffect, type ReactNode } from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type SubmitErrorHandler,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Editor } from '@/hooks/use-editor-selection';
import { useGuardedClose } from '@/hooks/use-guarded-close';
import { useSubmit } from '@/hooks/use-submit';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';

import { Button } from '../button';
import { IconButton } from '../icon-button';
import { Screen } from './screen';

export interface EditorPaneProps<Item, Values extends FieldValues, Output extends FieldValues> {
  editor: Editor<Item>;
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves to the saved item, which stays open. */
  onSave: (values: Output) => Promise<Item>;
  onInvalid?: SubmitErrorHandler<Values>;
  successMessage?: string;
  children: ReactNode;
}

/** A form with a Save button in the detail pane of a `SplitView`. */
export function EditorPane<Item, Values extends FieldValues, Output extends FieldValues>({
  editor: { onDirtyChange, onSaved, onClose },
  title,
  form,
  onSave,
  onInvalid,
  successMessage,
  children,
}: EditorPaneProps<Item, Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const closePane = useGuardedClose(isDirty, onClose);
  const { submit, isSubmitting } = useSubmit(onSave, {
    form,
    successMessage: successMessage ?? t('common.saved'),
    onSuccess: onSaved,
  });
  useUnsavedChangesGuard(isDirty);

  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);

  return (
    <Screen
      header="tab"
      title={title}
      hasOfflineBanner={false}
      actions={<IconButton icon="x" label={t('common.close')} onPress={closePane} />}
      footer={
        <Button
          label={t('common.save')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit, onInvalid)}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}
