import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOffline } from '@/hooks/use-is-offline';

import { Banner } from '../banner';

interface OfflineBannerProps {
  /** The formatted time at which the content on screen was fetched. */
  lastUpdatedTime?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while online. `Screen` includes one. */
export function OfflineBanner({ lastUpdatedTime, style }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  const message = lastUpdatedTime
    ? t('common.offline.lastUpdated', { time: lastUpdatedTime })
    : t('common.offline.readOnly');
  return (
    <View style={style}>
      <Banner tone="warning" icon="wifi-off" title={t('common.offline.title')} message={message} />
    </View>
  );
}
