import { createStyles, sizes, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  progress: { marginBottom: spacing.small },
  header: { minHeight: sizes.control },
  backButton: { marginStart: -10 },
  stepLabel: { flex: 1 },
}));
