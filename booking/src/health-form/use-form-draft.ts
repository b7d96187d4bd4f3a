import useSessionStorageState from 'use-session-storage-state';

import type { FormSubmission } from '@/api/generated/schema';
import { useProfile } from '@/hooks/use-profile';

interface StoredDraft {
  scope: string;
  submission: FormSubmission;
}

interface FormDraft {
  submission: FormSubmission;
  updateSubmission: (changes: Partial<FormSubmission>) => void;
  removeDraft: () => void;
}

/** Stores unsent answers in the tab. Another signer, business or form version starts empty. */
export function useFormDraft(signerName: string, templateVersion: number): FormDraft {
  const { slug } = useProfile();
  const scope = JSON.stringify([slug, signerName, templateVersion]);
  const [storedDraft, setStoredDraft, { removeItem }] =
    useSessionStorageState<StoredDraft>('health-form');
  const submission =
    storedDraft?.scope === scope
      ? storedDraft.submission
      : { templateVersion, answers: [], signature: {} };

  return {
    submission,
    updateSubmission: (changes) =>
      setStoredDraft({ scope, submission: { ...submission, ...changes } }),
    removeDraft: removeItem,
  };
}
