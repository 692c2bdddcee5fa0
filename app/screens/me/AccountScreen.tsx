import { Screen } from "@/components"

export function AccountScreen() {
  return <Screen>{null}</Screen>
}
