import type { drive as english } from "../en/drive"
import type { Translation } from "../types"

export const drive: Translation<typeof english> = {
  title: "云盘",
}
