export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export type Spacing = keyof typeof spacing

export const radii = { sm: 8, md: 12, lg: 18, sheet: 24, pill: 999 } as const

export const sizes = {
  touchTarget: 44,
  control: 52,
  chip: 36,
  cardPadding: 14,
  floatingButtonClearance: 88,
} as const

export const TRANSITION_DURATION_MS = 200
