import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { languages } from '@kavua/common/language';
import { Button, FormSwitchRow, FormTextField, Row, Sheet, Text } from '@/components';
import { useGuardedClose, useLanguage, useZodForm } from '@/hooks';
import type { FormQuestion } from '@/services/api/generated/api';

const textSchema = z.string().trim().max(300);
const bilingualSchema = z.object({ en: textSchema, he: textSchema });
const questionSchema = z.object({
  id: z.string(),
  text: bilingualSchema.superRefine(({ en, he }, context) => {
    if (en || he) return;
    languages.forEach((language) =>
      context.addIssue({ code: 'custom', input: '', path: [language] }),
    );
  }),
  isFlagged: z.boolean(),
  alertLabel: bilingualSchema,
});

interface QuestionSheetProps {
  question: FormQuestion;
  isNew: boolean;
  onSave: (question: FormQuestion) => void;
  onRemove?: () => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function QuestionSheet({
  question,
  isNew,
  onSave,
  onRemove,
  onClose,
}: QuestionSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { control, formState, handleSubmit } = useZodForm(questionSchema, question);
  const isFlagged = useWatch({ control, name: 'isFlagged' });
  const closeSheet = useGuardedClose(formState.isDirty, onClose);
  const { language: appLanguage } = useLanguage();
  const orderedLanguages = [...new Set([appLanguage, ...languages])];

  return (
    <Sheet
      isOpen
      title={t(isNew ? 'forms.editor.new' : 'forms.editor.edit')}
      footer={<Button label={t('common.done')} onPress={handleSubmit(onSave)} />}
      onClose={closeSheet}
    >
      {orderedLanguages.map((language) => (
        <FormTextField
          key={language}
          control={control}
          name={`text.${language}`}
          label={t(`forms.editor.text.${language}`)}
          placeholder={t('forms.editor.textExample', { lng: language })}
          textDirection={i18n.dir(language)}
          multiline
        />
      ))}
      <Text preset="caption">{t('forms.editor.textHint')}</Text>
      <FormSwitchRow
        control={control}
        name="isFlagged"
        title={t('forms.editor.flagged')}
        subtitle={t('forms.editor.flaggedHint')}
      />
      {isFlagged && (
        <Row>
          {orderedLanguages.map((language) => (
            <FormTextField
              key={language}
              control={control}
              name={`alertLabel.${language}`}
              label={t(`forms.editor.alertLabel.${language}`)}
              placeholder={t('forms.editor.alertExample', { lng: language })}
              textDirection={i18n.dir(language)}
              isFlexible
            />
          ))}
        </Row>
      )}
      {onRemove && (
        <Button variant="dangerLink" isSmall label={t('forms.editor.remove')} onPress={onRemove} />
      )}
    </Sheet>
  );
}
