import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, QueryView, Screen, Text } from '@/components';
import { useServices, useSubmit, useUnsavedChangesGuard } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import {
  useGetFormTemplateQuery,
  useUpdateFormTemplateMutation,
  type FormQuestion,
} from '@/services/api/generated/api';

import { QuestionList } from './question-list';

export function FormQuestionsScreen({ navigation }: ScreenProps<'FormQuestions'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetFormTemplateQuery();
  const [updateTemplate] = useUpdateFormTemplateMutation();
  const [editedQuestions, setEditedQuestions] = useState<FormQuestion[]>();
  const { exitScreen } = useUnsavedChangesGuard(editedQuestions !== undefined);
  const serviceNames = useServices()
    .activeServices.filter((service) => service.requiresHealthForm)
    .map((service) => service.name);

  const { submit, isSubmitting } = useSubmit(
    (questions: FormQuestion[]) => updateTemplate({ formTemplateInput: { questions } }).unwrap(),
    {
      confirmation: {
        title: t('forms.editor.saveTitle'),
        message: t('forms.editor.saveMessage'),
        confirmLabel: t('common.save'),
      },
      successMessage: t('common.saved'),
      onSuccess: exitScreen,
    },
  );

  const saveButton = editedQuestions && (
    <Button
      label={t('common.save')}
      requiresConnection
      isLoading={isSubmitting}
      onPress={() => submit(editedQuestions)}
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
