import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useAppNavigation } from '@/hooks';
import { useGetPaymentSettingsQuery } from '@/services/api/generated/api';

/** Links to the payment settings while they have no Bit, PayBox or bank details. */
export function DepositDetailsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: settings } = useGetPaymentSettingsQuery();
  if (!settings || Object.values(settings.paymentDetails).some(Boolean)) return null;

  return (
    <Banner
      tone="warning"
      icon="credit-card"
      message={t('services.depositDetails.missing')}
      action={{
        label: t('services.depositDetails.add'),
        onPress: () => navigation.navigate('PaymentSettings'),
      }}
    />
  );
}
