import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@kavua/common/format-contact';
import { Banner } from '@/components';
import { useBusiness, useZodForm } from '@/hooks';
import { useUpdateBusinessProfileMutation } from '@/services/api/generated/api';

import { LogoRow } from './logo-row';
import { ProfileFields } from './profile-fields';
import { createProfileSchema } from './profile-schema';
import { SettingsFormScreen } from './settings-form-screen';

export function BusinessProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useBusiness();
  const form = useZodForm(createProfileSchema(t), {
    ...profile,
    phone: formatPhone(profile.phone),
  });
  const [slug, timeZone] = useWatch({ control: form.control, name: ['slug', 'timeZone'] });
  const [updateProfile] = useUpdateBusinessProfileMutation();

  return (
    <SettingsFormScreen
      title={t('business.profile.title')}
      form={form}
      onSave={(businessProfile) => updateProfile({ businessProfile }).unwrap()}
    >
      <LogoRow />
      <ProfileFields />
      {slug !== profile.slug && (
        <Banner tone="warning" icon="alert-triangle" message={t('business.profile.slugWarning')} />
      )}
      {timeZone !== profile.timeZone && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          message={t('business.profile.timeZoneWarning')}
        />
      )}
    </SettingsFormScreen>
  );
}
