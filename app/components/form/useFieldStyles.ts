import { createStyles } from "@/theme"

/** The box that text fields, selects and picker fields share. */
export const useFieldStyles = createStyles(({ colors, tones, radii, sizes, spacing }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: sizes.cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: tones.danger.color },
  disabled: { backgroundColor: colors.field },
}))
