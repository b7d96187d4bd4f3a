import { formatMoney } from '@kavua/common/format-money';
import { t } from 'i18next';

import type { Quote } from './selection';

export function formatQuotePrice({ priceAgorot, hasPriceRange }: Quote): string {
  const price = formatMoney(priceAgorot);
  return hasPriceRange ? t('services.fromPrice', { price }) : price;
}
