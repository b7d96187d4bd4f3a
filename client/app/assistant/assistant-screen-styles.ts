import { createStyles, radii, sizes, spacing } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  conversation: {
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
  },
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.small,
    maxWidth: '88%',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
    borderRadius: radii.sheet,
    borderBottomEndRadius: spacing.tiny,
    backgroundColor: colors.primary,
  },
  questionText: { flexShrink: 1 },
  stepText: { flex: 1, paddingTop: spacing.tiny },
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  topicTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  topic: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
