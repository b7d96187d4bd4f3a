import type { TFunction } from 'i18next';
import { z } from 'zod';

import { languages } from '@kavua/common/language';
import type { BusinessProfile } from '@/services/api/generated/api';

const slugPattern = /^[a-z0-9]+(-[a-z0-9]+)*$/;

export function createProfileSchema(t: TFunction): z.ZodType<BusinessProfile, BusinessProfile> {
  return z.object({
    name: z.string().trim().min(1).max(100),
    phone: z.string().trim().min(1).max(40),
    address: z.string().trim().max(200),
    slug: z
      .string()
      .trim()
      .toLowerCase()
      .min(3)
      .max(50)
      .regex(slugPattern, t('business.profile.slugInvalid')),
    timeZone: z.string(),
    language: z.enum(languages),
  });
}
