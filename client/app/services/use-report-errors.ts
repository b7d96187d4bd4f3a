import type { SubmitErrorHandler } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks';

import type { ServiceFormValues } from './service-form';

/**
 * Returns a handler that repeats the processing time's or the staff's error as a toast. Those
 * fields have no text input whose focus would scroll the error into view.
 */
export function useReportErrors(): SubmitErrorHandler<ServiceFormValues> {
  const { t } = useTranslation();
  const { showError } = useToast();

  return ({ processingTime, staff }) => {
    const reason = processingTime?.message ?? staff?.message;
    if (reason) showError(t('services.errors.notSaved', { reason }));
  };
}
