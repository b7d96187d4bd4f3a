import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  skeleton: { paddingHorizontal: spacing.screen, paddingTop: spacing.tiny },
}));
