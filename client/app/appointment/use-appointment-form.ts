import { useState } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices, useSubmit, useUnsavedChangesGuard, useZodForm } from '@/hooks';
import type { ApiError } from '@/services/api/api-error';
import type { Appointment, BookingResult } from '@/services/api/generated/api';

import {
  createFormSchema,
  hasUserChanges,
  type FormSectionProps,
  type FormValues,
  type ValidFormValues,
} from './form-values';

interface AppointmentFormOptions {
  initialValues: FormValues;
  /** Resolves to null if the user declined a prompt, which keeps the form open. */
  save: (values: ValidFormValues) => Promise<BookingResult | null>;
  /** Runs with the unsaved-changes guard turned off. */
  onSaved: (appointment: Appointment) => void;
  /** Returns true if it presented `error` itself. */
  onError?: (error: ApiError) => boolean;
}

export interface AppointmentFormState extends Omit<FormSectionProps, 'appointment'> {
  errors: FieldErrors<FormValues>;
  /** What the chosen services require as a deposit. */
  depositAgorot: number;
  hasConflict: boolean;
  isSubmitting: boolean;
  isSaved: boolean;
  submit: () => void;
}

/** Holds the form's state. A slot conflict clears the time and keeps the other values. */
export function useAppointmentForm({
  initialValues,
  save,
  onSaved,
  onError,
}: AppointmentFormOptions): AppointmentFormState {
  const { t } = useTranslation();
  const { servicesById } = useServices();
  const form = useZodForm(createFormSchema(t), initialValues);
  const values = useWatch({ control: form.control }) as FormValues;
  const { errors, isSubmitted } = form.formState;
  const { allowExit } = useUnsavedChangesGuard(hasUserChanges(initialValues, values));
  const [conflictDate, setConflictDate] = useState<string>();
  const [isSaved, setIsSaved] = useState(false);
  const depositAgorot = values.items.reduce(
    (sum, item) => sum + (servicesById.get(item.serviceId)?.depositAgorot ?? 0),
    0,
  );

  function onChange(changes: Partial<FormValues>): void {
    const options = { shouldValidate: isSubmitted };
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as keyof FormValues, value, options);
  }

  async function saveAndExit(validValues: ValidFormValues): Promise<void> {
    setConflictDate(undefined);
    const result = await save(validValues);
    if (!result) return;
    allowExit();
    setIsSaved(true);
    onSaved(result.appointment);
  }

  function handleError(error: ApiError): boolean | undefined {
    if (error.code !== 'slot_conflict') return onError?.(error);
    setConflictDate(values.date);
    onChange({ startMinute: null });
    return true;
  }

  const { submit, isSubmitting } = useSubmit(saveAndExit, { onError: handleError });

  return {
    values,
    onChange,
    errors,
    depositAgorot,
    hasConflict: conflictDate === values.date,
    isSubmitting,
    isSaved,
    submit: form.handleSubmit(submit),
  };
}
