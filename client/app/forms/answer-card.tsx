import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { Card, Chip, ChipGrid, FieldError, Text, TextField } from '@/components';
import type { BlankQuestion, FormAnswer } from '@/services/api/generated/api';

interface AnswerCardProps extends Pick<ViewProps, 'onLayout'> {
  question: BlankQuestion;
  answer: FormAnswer | undefined;
  showsError: boolean;
  onChange: (answer: FormAnswer) => void;
}

export function AnswerCard({
  question,
  answer,
  showsError,
  onChange,
  onLayout,
}: AnswerCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card onLayout={onLayout}>
      <Text preset="label">{question.text}</Text>
      <ChipGrid columnCount={2}>
        {[true, false].map((isYes) => {
          const label = t(isYes ? 'forms.yes' : 'forms.no');
          return (
            <Chip
              key={label}
              label={label}
              accessibilityLabel={`${label}: ${question.text}`}
              isSelected={answer?.isYes === isYes}
              onPress={() => onChange({ ...answer, questionId: question.id, isYes })}
            />
          );
        })}
      </ChipGrid>
      {answer?.isYes && (
        <TextField
          label={t('forms.sign.detailsLabel', { question: question.text })}
          isLabelHidden
          placeholder={t('forms.sign.details')}
          value={answer.details ?? ''}
          onChangeText={(details) => onChange({ ...answer, details })}
          maxLength={500}
        />
      )}
      {showsError && !answer && <FieldError message={t('forms.sign.unanswered')} />}
    </Card>
  );
}
