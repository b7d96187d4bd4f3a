import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useToday, useZodForm } from '@/hooks';
import type { WaitlistRequest } from '@/services/api/generated/api';

export const anyStaffId = '';

export type EntryValues = Required<WaitlistRequest> & { clientId: string };

export function useEntryForm(): UseFormReturn<EntryValues> {
  const { t } = useTranslation();
  const today = useToday();
  const schema = z.object({
    clientId: z.string().min(1, t('waitlist.form.clientRequired')),
    serviceId: z.string().min(1, t('waitlist.form.serviceRequired')),
    staffId: z.string(),
    dateFrom: z.string(),
    dateTo: z.string(),
  });

  return useZodForm(schema, {
    clientId: '',
    serviceId: '',
    staffId: anyStaffId,
    dateFrom: today,
    dateTo: today,
  });
}
