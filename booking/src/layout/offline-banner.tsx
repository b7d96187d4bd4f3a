import type { ReactNode } from 'react';
import { WifiOff } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';

import styles from './offline-banner.module.css';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <div className={styles.banner} data-tone="warning" role="alert">
      <WifiOff size={16} aria-hidden />
      {t('common.offline')}
    </div>
  );
}
