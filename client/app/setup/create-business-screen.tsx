import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef, type ReactNode } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatPhone } from '@kavua/common/format-contact';
import { useResetApiCache } from '@/app/account/use-reset-api-cache';
import { ProfileFields } from '@/app/business/profile-fields';
import { createProfileSchema } from '@/app/business/profile-schema';
import { Chip, ChipGrid, FormTextField } from '@/components';
import { FieldFrame } from '@/components/form/field-frame';
import {
  useDebouncedValue,
  useLanguage,
  useSession,
  useSubmit,
  useUnsavedChangesGuard,
  useZodForm,
} from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import {
  useCreateBusinessMutation,
  useSuggestSlugQuery,
  type BusinessProfile,
} from '@/services/api/generated/api';

import { InvitationBanner } from './invitation-banner';
import { StepScreen } from './step-screen';

const businessKinds = ['hair', 'barber', 'nails', 'brows', 'beauty'] as const;

const ownerSchema = z.object({
  kind: z.enum(businessKinds),
  ownerName: z.string().trim().min(1).max(100),
});

export function CreateBusinessScreen({ navigation }: ScreenProps<'CreateBusiness'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { user, membership } = useSession();
  const isFirstBusiness = membership === undefined;
  const form = useZodForm(createProfileSchema(t).and(ownerSchema), {
    kind: 'hair',
    name: '',
    ownerName: membership?.staffName ?? '',
    phone: user.phone ? formatPhone(user.phone) : '',
    address: '',
    slug: '',
    timeZone: 'Asia/Jerusalem',
    language,
  });
  const { control, getValues, setValue } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  useUnsavedChangesGuard(form.formState.isDirty);

  const name = useDebouncedValue(useWatch({ control, name: 'name' }).trim());
  const suggestedSlug = useSuggestSlugQuery(name ? { name } : skipToken).data?.slug;
  const appliedSuggestion = useRef('');

  // The slug follows the name until the user edits it.
  useEffect(() => {
    if (!suggestedSlug || getValues('slug') !== appliedSuggestion.current) return;
    appliedSuggestion.current = suggestedSlug;
    setValue('slug', suggestedSlug, { shouldValidate: true });
  }, [getValues, setValue, suggestedSlug]);

  const [createBusiness] = useCreateBusinessMutation();
  const { submit, isSubmitting } = useSubmit(
    ({ kind, ownerName, ...profile }: BusinessProfile & z.infer<typeof ownerSchema>) =>
      createBusiness({ newBusinessInput: { kind, ownerName, profile } }).unwrap(),
    { form, fieldPrefix: 'profile.', onSuccess: useResetApiCache() },
  );

  return (
    <StepScreen
      step="business"
      isSubmitting={isSubmitting}
      hasAccountButton={isFirstBusiness}
      onBack={isFirstBusiness ? undefined : () => navigation.goBack()}
      onContinue={form.handleSubmit(submit)}
    >
      {isFirstBusiness && <InvitationBanner />}
      <FormProvider {...form}>
        <ProfileFields>
          <FieldFrame label={t('setup.kind')}>
            <ChipGrid>
              {businessKinds.map((kind) => (
                <Chip
                  key={kind}
                  label={t(`setup.kinds.${kind}`)}
                  isSelected={kind === kindField.value}
                  onPress={() => kindField.onChange(kind)}
                />
              ))}
            </ChipGrid>
          </FieldFrame>
          <FormTextField
            control={control}
            name="ownerName"
            label={t('setup.ownerName')}
            autoCapitalize="words"
            autoComplete="name"
          />
        </ProfileFields>
      </FormProvider>
    </StepScreen>
  );
}
