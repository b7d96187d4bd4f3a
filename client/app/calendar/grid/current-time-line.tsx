import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters, useNow } from '@/hooks';
import { createStyles } from '@/theme';

import type { GridDay } from '../layout/grid-layout';
import { useGridMetrics } from './use-grid-metrics';

export function CurrentTimeLine({ days }: { days: GridDay[] }): ReactNode {
  const styles = useStyles();
  const { minuteHeight } = useGridMetrics();
  const { toLocalDateTime } = useFormatters();
  const now = useNow();
  const { date, minute } = useMemo(() => toLocalDateTime(now), [now, toLocalDateTime]);
  const today = days.find((day) => day.date === date);
  if (!today) return null;

  return (
    <View
      style={[styles.line, { top: minute * minuteHeight, start: today.x, width: today.width }]}
    />
  );
}

const useStyles = createStyles(({ getTone }) => ({
  line: {
    position: 'absolute',
    height: 2,
    marginTop: -1,
    pointerEvents: 'none',
    backgroundColor: getTone('danger').accent,
  },
}));
