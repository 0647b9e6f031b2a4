import { FONTS, OUTLINE_WIDTH, RADIUS, SPACING, createThemedStyles } from '../../utils/theme';

export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.small,
    borderCurve: 'continuous',
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // `outlineStyle` and `outlineWidth` leave the focus indication to the border.
  input: {
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 100, paddingTop: 15, paddingBottom: 15, textAlignVertical: 'top' },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.accent },
}));
