import { brandGradient } from '@kavua/common/design-tokens';
import { createStyles, radii, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: {
    gap: spacing.tiny,
    marginVertical: spacing.small,
    padding: spacing.screen,
    borderRadius: radii.sheet,
  },
  text: { color: brandGradient.text },
  name: { flex: 1 },
  language: { borderWidth: 1, borderColor: brandGradient.text, borderRadius: radii.pill },
  tagline: { marginTop: 28 },
}));
