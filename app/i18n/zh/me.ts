import type { me as english } from "../en/me"
import type { Translation } from "../types"

export const me: Translation<typeof english> = {
  title: "我的",
}
