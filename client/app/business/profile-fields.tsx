import type { PropsWithChildren, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight, languages } from '@kavua/common/language';
import { FormPhoneField, FormSelectField, FormTextField, Row } from '@/components';
import type { BusinessProfile } from '@/services/api/generated/api';

/** The fields of a `BusinessProfile`, for the enclosing `FormProvider`. `children` follow the name. */
export function ProfileFields({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<BusinessProfile>();
  const [slug, timeZone] = useWatch({ control, name: ['slug', 'timeZone'] });
  const timeZoneNames = {
    [timeZone]: timeZone,
    ...t('business.timeZones', { returnObjects: true }),
  };
  const slugHint = slug
    ? t('business.profile.slugPreview', { path: isolateLeftToRight(`/book/${slug}`) })
    : t('business.profile.slugHint');

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('business.profile.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      {children}
      <FormPhoneField
        control={control}
        name="phone"
        label={t('business.profile.phone')}
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="address"
        label={t('business.profile.address')}
        placeholder={t('business.profile.addressPlaceholder')}
        autoComplete="street-address"
      />
      <FormTextField
        control={control}
        name="slug"
        label={t('business.profile.slug')}
        hint={slugHint}
        isLeftToRight
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Row>
        <FormSelectField
          isFlexible
          control={control}
          name="language"
          label={t('business.profile.language')}
          options={languages.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        />
        <FormSelectField
          isFlexible
          control={control}
          name="timeZone"
          label={t('business.profile.timeZone')}
          options={Object.entries(timeZoneNames).map(([value, label]) => ({ value, label }))}
        />
      </Row>
    </>
  );
}
