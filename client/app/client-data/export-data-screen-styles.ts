import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  // A `ListRow` has its own vertical padding.
  card: { paddingTop: spacing.tiny },
}));
