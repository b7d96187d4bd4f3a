import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useAppNavigation, useHasPermission } from '@/hooks';
import { useGetPaymentSettingsQuery } from '@/services/api/generated/api';

/** Links to the tax details while the business has no dealer number and no receipt. */
export function FirstReceiptBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEditSettings = useHasPermission('settings');
  const settings = useGetPaymentSettingsQuery(undefined, { skip: !canEditSettings }).currentData;
  if (!settings || settings.taxId || settings.nextReceiptNumber > settings.firstReceiptNumber)
    return null;

  return (
    <Banner
      icon="file-text"
      message={t('register.firstReceipt.message')}
      action={{
        label: t('register.firstReceipt.action'),
        onPress: () => navigation.navigate('PaymentSettings'),
      }}
    />
  );
}
