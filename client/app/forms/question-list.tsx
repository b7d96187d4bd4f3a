import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow, IconButton, ListCard, ListRow } from '@/components';
import { useDevice, useLanguage } from '@/hooks';
import type { BilingualText, FormQuestion } from '@/services/api/generated/api';

import { QuestionSheet } from './question-sheet';

const maxQuestionCount = 30;
const emptyText: BilingualText = { en: '', he: '' };

interface QuestionListProps {
  questions: FormQuestion[];
  onChange: (questions: FormQuestion[]) => void;
}

/** Adds, edits, reorders and removes questions. The last question cannot be removed. */
export function QuestionList({ questions, onChange }: QuestionListProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { createUuid } = useDevice();
  const [openQuestion, setOpenQuestion] = useState<FormQuestion>();
  const isNew = !questions.some(({ id }) => id === openQuestion?.id);

  const selectText = (text: BilingualText): string => text[language] || text.en || text.he;

  function describeAlert({ isFlagged, alertLabel }: FormQuestion): string | undefined {
    if (!isFlagged) return undefined;
    const label = selectText(alertLabel);
    return label ? t('forms.editor.alertNamed', { label }) : t('forms.editor.flagged');
  }

  function saveQuestion(saved: FormQuestion): void {
    onChange(
      isNew
        ? [...questions, saved]
        : questions.map((question) => (question.id === saved.id ? saved : question)),
    );
    setOpenQuestion(undefined);
  }

  function removeQuestion(): void {
    onChange(questions.filter(({ id }) => id !== openQuestion?.id));
    setOpenQuestion(undefined);
  }

  function moveQuestionUp(index: number): void {
    const reordered = [...questions];
    reordered.splice(index - 1, 2, questions[index], questions[index - 1]);
    onChange(reordered);
  }

  return (
    <>
      <ListCard>
        {questions.map((question, index) => (
          <ListRow
            key={question.id}
            title={selectText(question.text)}
            subtitle={describeAlert(question)}
            onPress={() => setOpenQuestion(question)}
            action={
              <IconButton
                icon="arrow-up"
                label={t('forms.editor.moveUp', { question: selectText(question.text) })}
                isDisabled={index === 0}
                onPress={() => moveQuestionUp(index)}
              />
            }
          />
        ))}
        {questions.length < maxQuestionCount && (
          <AddRow
            label={t('forms.editor.add')}
            onPress={() =>
              setOpenQuestion({
                id: createUuid(),
                text: emptyText,
                isFlagged: true,
                alertLabel: emptyText,
              })
            }
          />
        )}
      </ListCard>
      {openQuestion && (
        <QuestionSheet
          question={openQuestion}
          isNew={isNew}
          onSave={saveQuestion}
          onRemove={!isNew && questions.length > 1 ? removeQuestion : undefined}
          onClose={() => setOpenQuestion(undefined)}
        />
      )}
    </>
  );
}
