import { Screen } from "@/components"

export function ChatScreen() {
  return <Screen>{null}</Screen>
}
