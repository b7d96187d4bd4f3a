import { createStyles, maxWidths, spacing } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: maxWidths.content, alignSelf: 'center' },
  top: { paddingHorizontal: spacing.screen },
  toolbar: { gap: spacing.gap, paddingBottom: spacing.small },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.screen, paddingTop: spacing.tiny },
  fixedContent: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: {
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap,
  },
}));
