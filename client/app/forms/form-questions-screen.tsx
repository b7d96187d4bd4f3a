import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, QueryView, Screen, Text } from '@/components';
import { useConfirm, useServices, useSubmit, useUnsavedChangesGuard } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import {
  useGetFormTemplateQuery,
  useUpdateFormTemplateMutation,
  type FormQuestion,
} from '@/services/api/generated/api';

import { QuestionList } from './question-list';

export function FormQuestionsScreen({ navigation }: ScreenProps<'FormQuestions'>): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = useGetFormTemplateQuery();
  const [updateTemplate] = useUpdateFormTemplateMutation();
  const [editedQuestions, setEditedQuestions] = useState<FormQuestion[]>();
  const { exitScreen } = useUnsavedChangesGuard(editedQuestions !== undefined);
  const serviceNames = useServices()
    .activeServices.filter((service) => service.requiresHealthForm)
    .map((service) => service.name);

  const { submit, isSubmitting } = useSubmit(
    (questions: FormQuestion[]) => updateTemplate({ formTemplateInput: { questions } }).unwrap(),
    { successMessage: t('common.saved'), onSuccess: exitScreen },
  );

  async function saveQuestions(questions: FormQuestion[]): Promise<void> {
    const isConfirmed = await confirm({
      title: t('forms.editor.saveTitle'),
      message: t('forms.editor.saveMessage'),
      confirmLabel: t('common.save'),
    });
    if (isConfirmed) await submit(questions);
  }

  const saveButton = editedQuestions && (
    <Button
      label={t('common.save')}
      requiresConnection
      isLoading={isSubmitting}
      onPress={() => saveQuestions(editedQuestions)}
    />
  );

  return (
    <Screen title={t('forms.title')} footer={saveButton}>
      <QueryView query={query}>
        {({ questions }) => (
          <>
            <Text color="textSecondary">{t('forms.editor.intro')}</Text>
            <QuestionList questions={editedQuestions ?? questions} onChange={setEditedQuestions} />
            <ListCard>
              <ListRow
                icon="scissors"
                title={t('forms.editor.requiredFor')}
                subtitle={serviceNames.join(', ') || t('forms.editor.noServices')}
                onPress={() => navigation.navigate('Services')}
              />
            </ListCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
