import { createStyles, radii, spacing } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  list: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.screen,
  },
  initial: { paddingHorizontal: spacing.tiny, paddingBottom: 6 },
  row: {
    paddingHorizontal: spacing.card,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  lastRow: {
    marginBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
}));
