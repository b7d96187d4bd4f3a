import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlankQuestion, FormAnswer } from '@/api/generated/schema';
import { Card } from '@/components/card';
import { Chip } from '@/components/choice';
import { FieldError, TextField } from '@/components/fields';

import styles from './question-card.module.css';

interface QuestionCardProps {
  question: BlankQuestion;
  answer?: FormAnswer;
  isSubmitted: boolean;
  onChange: (answer: FormAnswer) => void;
}

export function QuestionCard({
  question,
  answer,
  isSubmitted,
  onChange,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const labelId = useId();
  const errorId = useId();
  const isAnswerMissing = isSubmitted && !answer;
  return (
    <Card>
      <strong id={labelId}>{question.text}</strong>
      <div
        className={styles.answers}
        data-tone="danger"
        role="radiogroup"
        aria-labelledby={labelId}
        aria-describedby={isAnswerMissing ? errorId : undefined}
        aria-invalid={isAnswerMissing}
        aria-required
      >
        {[true, false].map((isYes) => (
          <Chip
            key={String(isYes)}
            name={labelId}
            checked={answer?.isYes === isYes}
            onChange={() => onChange({ ...answer, questionId: question.id, isYes })}
          >
            {t(isYes ? 'form.yes' : 'form.no')}
          </Chip>
        ))}
      </div>
      <FieldError id={errorId} message={isAnswerMissing ? t('form.answerRequired') : undefined} />
      {answer?.isYes && (
        <TextField
          label={t('form.details')}
          autoComplete="off"
          maxLength={500}
          value={answer.details ?? ''}
          onChange={(details) => onChange({ ...answer, details })}
        />
      )}
    </Card>
  );
}
