import { createStyles, maxWidths, radii, spacing } from '@/theme';

export const useStyles = createStyles(({ colors, getTone }) => ({
  fill: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  closeTarget: { outlineWidth: 0, outlineStyle: 'solid' },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centeredContainer: { justifyContent: 'center', paddingBottom: spacing.screen },
  panel: {
    width: '100%',
    maxWidth: maxWidths.sheet,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // In the dark theme the shadow alone does not separate the panel from a surface below it.
  raisedPanel: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    boxShadow: `0 -4px 24px -6px ${colors.backdrop}`,
  },
  centeredPanel: { maxHeight: 720, borderRadius: radii.sheet },
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
    paddingBottom: spacing.gap,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    opacity: 0.5,
    backgroundColor: getTone('neutral').accent,
  },
  section: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingBottom: spacing.gap },
  footer: { paddingTop: spacing.small },
}));
