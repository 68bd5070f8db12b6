import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';

/** The outline that text inputs, selects, switches and steppers share. */
export const useFieldStyles = createThemedStyles((colors) => ({
  outline: {
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
