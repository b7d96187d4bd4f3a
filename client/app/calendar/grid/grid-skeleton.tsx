import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Skeleton } from '@/components';
import { createStyles, spacing } from '@/theme';

import { useGridMetrics } from './use-grid-metrics';

const blockHeights = [58, 98, 38, 78, 118];
const maxColumnCount = 7;

/** Covers the grid's columns while their week loads. */
export function GridSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { axisWidth } = useGridMetrics();

  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.skeleton, { start: axisWidth }]}
    >
      {Array.from({ length: Math.min(columnCount, maxColumnCount) }, (_, columnIndex) => (
        <Column key={columnIndex} isFlexible gap={22} style={{ marginTop: (columnIndex % 3) * 20 }}>
          {blockHeights.map((_height, index) => (
            <Skeleton
              key={index}
              height={blockHeights[(index + columnIndex * 2) % blockHeights.length]}
            />
          ))}
        </Column>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  skeleton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    flexDirection: 'row',
    gap: 6,
    paddingTop: spacing.screen,
    paddingEnd: 6,
    backgroundColor: colors.surface,
  },
}));
