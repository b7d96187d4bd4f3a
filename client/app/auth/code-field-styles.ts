import { createStyles, fontSizes, radii } from '@/theme';

export const useStyles = createStyles(({ colors, direction, fonts }) => {
  const box = {
    width: '15%',
    height: 60,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  } as const;

  return {
    // Digits read left-to-right in Hebrew too.
    digits: { flexDirection: direction === 'rtl' ? 'row-reverse' : 'row' },
    box,
    invalidBox: { ...box, borderColor: colors.danger },
    digit: { fontFamily: fonts.semibold, fontSize: fontSizes.title, color: colors.text },
  };
});
