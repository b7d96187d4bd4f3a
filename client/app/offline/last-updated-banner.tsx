import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { OfflineBanner } from '@/components';
import { useFormatters, useIsOffline, useToday } from '@/hooks';
import { useAppSelector } from '@/store/hooks';
import { selectLastUpdatedAt } from '@/store/sync-slice';

/** The offline banner of a screen that shows the offline cache. It says how old that cache is. */
export function LastUpdatedBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { formatDate, formatTime, toLocalDateTime } = useFormatters();
  const today = useToday();
  const isOffline = useIsOffline();
  const lastUpdatedAt = useAppSelector(selectLastUpdatedAt);
  if (!isOffline || lastUpdatedAt === null) return <OfflineBanner style={style} />;

  const { date, minute } = toLocalDateTime(lastUpdatedAt);
  const dateSuffix = date === today ? '' : `, ${formatDate(date, 'monthDay')}`;
  return <OfflineBanner style={style} lastUpdatedTime={formatTime(minute) + dateSuffix} />;
}
