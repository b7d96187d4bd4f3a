import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, useTheme, type ToneName } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Without it the bar is decorative and hidden from screen readers. */
  label?: string;
  tone?: ToneName;
  height?: number;
}

export function ProgressBar({ progress, label, tone, height = 6 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors, getTone } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  const minWidth = progress > 0 ? height : 0;
  const backgroundColor = tone ? getTone(tone).accent : colors.accent;

  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, minWidth, height, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { borderRadius: radii.pill },
}));
