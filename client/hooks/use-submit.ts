import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ConfirmOptions } from '@/components/overlay/overlay-context';
import { isApiError, isClientError, type ApiError } from '@/services/api/api-error';

import { useConfirm, useToast } from './use-overlays';

type ErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

interface SubmitOptions<Result, Values extends FieldValues> {
  /** Receives the server's field errors. Its field names must match the request body's. */
  form?: ErrorTarget<Values>;
  /** Removed from the server's field paths, where the body nests what the form has flat. */
  fieldPrefix?: string;
  /** The field of `form` that shows a 4xx error that names no field. */
  errorField?: Path<NoInfer<Values>>;
  /** A dialog that the user must confirm before the action runs. */
  confirmation?: ConfirmOptions;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
  /** Returns true if it presented `error` itself, which suppresses the error toast. */
  onError?: (error: ApiError) => boolean | void;
}

interface Submission<Args extends unknown[]> {
  /** Never rejects. A call made while another is running does nothing. */
  submit: (...args: Args) => Promise<void>;
  isSubmitting: boolean;
}

/** Sets the errors that `form` has a field for, and reports whether there were any. */
function applyFieldErrors<Values extends FieldValues>(
  error: ApiError,
  { form, fieldPrefix = '', errorField }: SubmitOptions<never, Values>,
): boolean {
  if (!form) return false;
  const values = form.getValues();
  const fields =
    error.fields ?? (errorField && isClientError(error) ? { [errorField]: error.message } : {});
  const fieldErrors = Object.entries(fields)
    .map(([path, message]) => ({ path: path.replace(fieldPrefix, '') as Path<Values>, message }))
    .filter(({ path }) => path.split('.')[0] in values);
  fieldErrors.forEach(({ path, message }, index) =>
    form.setError(path, { message }, { shouldFocus: index === 0 }),
  );
  return fieldErrors.length > 0;
}

/** Runs a write with its feedback. `action` must reject on failure, so `unwrap()` each mutation. */
export function useSubmit<Args extends unknown[], Result, Values extends FieldValues>(
  action: (...args: Args) => Promise<Result>,
  options: SubmitOptions<Result, Values> = {},
): Submission<Args> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess, showError } = useToast();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isLocked = useRef(false);

  function reportError(error: unknown): void {
    if (!isApiError(error)) return showError(t('common.errors.unexpected'));
    if (options.onError?.(error) || applyFieldErrors(error, options)) return;
    showError(Object.values(error.fields ?? {})[0] ?? error.message);
  }

  async function submit(...args: Args): Promise<void> {
    if (options.confirmation && !(await confirm(options.confirmation))) return;
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSubmitting(true);
    try {
      const result = await action(...args);
      if (options.successMessage) showSuccess(options.successMessage);
      options.onSuccess?.(result);
    } catch (error) {
      reportError(error);
    } finally {
      isLocked.current = false;
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting };
}
