import { colors as schemeColors } from '@kavua/common/design-tokens';
import { createStyles, radii, spacing } from '@/theme';

export const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.card, paddingTop: 24 },
  // Scanners expect dark on light, so the code keeps the light scheme's colors.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.screen,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: schemeColors.light.surface,
  },
  url: { writingDirection: 'ltr' },
}));
