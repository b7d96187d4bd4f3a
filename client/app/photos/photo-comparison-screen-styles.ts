import { brandGradient } from '@kavua/common/design-tokens';
import { createStyles, radii, spacing } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  content: { padding: spacing.screen, paddingTop: spacing.tiny },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  sliderColumn: { width: '100%', maxWidth: 600, alignSelf: 'center' },
  slider: { flexDirection: 'row', pointerEvents: 'box-only' },
  beforeLayer: {
    alignItems: 'flex-start',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  divider: {
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brandGradient.text,
  },
  labelledFrame: { alignItems: 'flex-start', padding: spacing.small },
  row: { flexDirection: 'row' },
}));
