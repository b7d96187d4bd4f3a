import { createStyles, radii, spacing } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  bubble: {
    padding: spacing.gap,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    borderRadius: radii.card,
    borderBottomEndRadius: 2,
    backgroundColor: colors.primaryTint,
  },
}));
