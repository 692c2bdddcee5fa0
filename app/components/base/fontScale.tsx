import { createContext, type PropsWithChildren, use } from "react"

import type { TextVariant } from "@/theme"

export const MAX_FONT_SCALE = 2
const MAX_TITLE_FONT_SCALE = 1.5
const MAX_BAR_FONT_SCALE = 1.3
const TITLE_VARIANTS: TextVariant[] = ["tabTitle", "title", "display"]

const IsInBarContext = createContext(false)

/** Limits text scaling in a header or tab bar, which does not scroll and would cover the content. */
export function BarFontScale({ children }: PropsWithChildren) {
  return <IsInBarContext value>{children}</IsInBarContext>
}

export function useMaxFontScale(variant: TextVariant): number {
  if (use(IsInBarContext)) return MAX_BAR_FONT_SCALE
  return TITLE_VARIANTS.includes(variant) ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE
}
