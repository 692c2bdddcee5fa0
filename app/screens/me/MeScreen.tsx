import { Screen } from "@/components"

export function MeScreen() {
  return <Screen>{null}</Screen>
}
