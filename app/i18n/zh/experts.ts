import type { experts as english } from "../en/experts"
import type { Translation } from "../types"

export const experts: Translation<typeof english> = {
  title: "专家",
}
