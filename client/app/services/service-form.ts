import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useZodForm } from '@/hooks';
import type { ProcessingTime, ServiceInput } from '@/services/api/generated/api';

/** A `ServiceInput` being edited. react-hook-form needs null, not undefined, for an empty field. */
export interface ServiceFormValues extends Omit<
  ServiceInput,
  'priceAgorot' | 'depositAgorot' | 'processingTime'
> {
  priceAgorot: number | null;
  depositAgorot: number | null;
  processingTime: ProcessingTime | null;
}

const emptyValues: ServiceFormValues = {
  name: '',
  category: '',
  durationMinutes: 45,
  bufferMinutes: 0,
  priceAgorot: null,
  depositAgorot: null,
  requiresHealthForm: false,
  processingTime: null,
  isForAllStaff: true,
  staff: [],
};

function createServiceSchema(t: TFunction): z.ZodType<ServiceInput, ServiceFormValues> {
  return z
    .object({
      name: z.string().trim().min(1).max(100),
      category: z.string().trim().max(50),
      durationMinutes: z.number(),
      bufferMinutes: z.number(),
      priceAgorot: z.number().nullable().pipe(z.number()),
      depositAgorot: z
        .number()
        .nullable()
        .transform((agorot) => agorot ?? 0),
      requiresHealthForm: z.boolean(),
      processingTime: z
        .object({ offsetMinutes: z.number(), durationMinutes: z.number() })
        .nullable()
        .transform((processingTime) => processingTime ?? undefined),
      isForAllStaff: z.boolean(),
      staff: z.array(
        z.object({
          staffId: z.string(),
          priceAgorot: z.number().optional(),
          durationMinutes: z.number().optional(),
        }),
      ),
    })
    .refine((service) => service.depositAgorot <= service.priceAgorot, {
      path: ['depositAgorot'],
      error: t('services.errors.depositAbovePrice'),
    })
    .refine(
      ({ processingTime, durationMinutes }) =>
        !processingTime ||
        processingTime.offsetMinutes + processingTime.durationMinutes < durationMinutes,
      { path: ['processingTime'], error: t('services.errors.processingTooLong') },
    )
    .refine((service) => service.isForAllStaff || service.staff.length > 0, {
      path: ['staff'],
      error: t('services.errors.noStaff'),
    });
}

export function useServiceForm(
  service?: ServiceInput,
): UseFormReturn<ServiceFormValues, unknown, ServiceInput> {
  const { t } = useTranslation();
  const values = service && {
    ...service,
    depositAgorot: service.depositAgorot || null,
    processingTime: service.processingTime ?? null,
  };
  return useZodForm(createServiceSchema(t), values ?? emptyValues);
}
