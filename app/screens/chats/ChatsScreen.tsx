import { Screen } from "@/components"

export function ChatsScreen() {
  return <Screen>{null}</Screen>
}
