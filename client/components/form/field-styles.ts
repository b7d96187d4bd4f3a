import { createStyles, fontSizes, radii, sizes, spacing } from '@/theme';

export const useFieldStyles = createStyles(({ colors, direction, fonts }) => ({
  frame: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.surfaceMuted },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.gap,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: fontSizes.control,
    color: colors.text,
    // Unlike Text, TextInput does not mirror its alignment.
    textAlign: direction === 'rtl' ? 'right' : 'left',
  },
  leftToRightInput: { writingDirection: 'ltr' },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
  pickerTarget: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  pickerText: { flex: 1 },
  action: { marginEnd: -10 },
}));
