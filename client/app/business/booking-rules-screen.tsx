import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useBusiness } from '@/hooks';
import { useUpdateBookingRulesMutation } from '@/services/api/generated/api';

import { BookingRulesFields } from './booking-rules-fields';
import { SettingsFormScreen } from './settings-form-screen';

export function BookingRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: useBusiness().bookingRules });
  const [updateRules] = useUpdateBookingRulesMutation();

  return (
    <SettingsFormScreen
      title={t('business.rules.title')}
      form={form}
      onSave={(bookingRules) => updateRules({ bookingRules }).unwrap()}
    >
      <BookingRulesFields control={form.control} />
      <Banner message={t('business.rules.staffNote')} />
    </SettingsFormScreen>
  );
}
