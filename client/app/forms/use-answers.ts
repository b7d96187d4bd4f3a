import { useState } from 'react';

import type { BlankQuestion, FormAnswer } from '@/services/api/generated/api';

interface AnswerRecord {
  answer: FormAnswer;
  templateVersion: number | undefined;
  questionText: string;
}

export interface Answers {
  /** Undefined if `question` is unanswered, or a new template version has reworded it since. */
  getAnswer: (question: BlankQuestion) => FormAnswer | undefined;
  setAnswer: (question: BlankQuestion, answer: FormAnswer) => void;
  hasAnswers: boolean;
}

/** Holds a client's answers across a change of language or of `templateVersion`. */
export function useAnswers(templateVersion: number | undefined): Answers {
  const [recordsById, setRecordsById] = useState<Partial<Record<string, AnswerRecord>>>({});

  function getAnswer({ id, text }: BlankQuestion): FormAnswer | undefined {
    const record = recordsById[id];
    const isValid = record?.templateVersion === templateVersion || record?.questionText === text;
    return isValid ? record?.answer : undefined;
  }

  function setAnswer({ id, text }: BlankQuestion, answer: FormAnswer): void {
    const record = { answer, templateVersion, questionText: text };
    setRecordsById((previous) => ({ ...previous, [id]: record }));
  }

  return { getAnswer, setAnswer, hasAnswers: Object.keys(recordsById).length > 0 };
}
