import { cardShadow, createStyles, maxWidths, radii, spacing } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  screen: { overflow: 'hidden', backgroundColor: colors.surface },
  banner: { paddingHorizontal: spacing.gap, paddingBottom: spacing.small },
  weekStrip: {
    width: '100%',
    maxWidth: maxWidths.content,
    alignSelf: 'center',
    paddingHorizontal: spacing.gap,
  },
  floatingControls: {
    position: 'absolute',
    start: spacing.card,
    end: spacing.card,
    bottom: spacing.card,
    alignItems: 'center',
    gap: spacing.gap,
    pointerEvents: 'box-none',
  },
  todayButton: { paddingHorizontal: spacing.card, borderRadius: radii.pill, boxShadow: cardShadow },
}));
