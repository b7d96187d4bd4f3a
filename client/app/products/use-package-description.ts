import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@kavua/common/join-details';
import { useServices } from '@/hooks';
import type { PunchCardPackage } from '@/services/api/generated/api';

export function describeValidity(t: TFunction, monthCount?: number): string {
  return monthCount
    ? t('products.package.months', { count: monthCount })
    : t('products.package.noExpiry');
}

/** Returns a function that describes a package as `Blow-dry · 5 visits · 6 months`. */
export function usePackageDescription(): (cardPackage: PunchCardPackage) => string {
  const { t } = useTranslation();
  const { servicesById } = useServices();

  return ({ serviceId, visitCount, validityMonths }) =>
    joinDetails(
      servicesById.get(serviceId)?.name,
      t('products.package.visits', { visitCount }),
      describeValidity(t, validityMonths),
    );
}
