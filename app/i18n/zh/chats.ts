import type { chats as english } from "../en/chats"
import type { Translation } from "../types"

export const chats: Translation<typeof english> = {
  title: "对话",
}
