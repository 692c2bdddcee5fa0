import { Screen } from "@/components"

export function ConsultFormScreen() {
  return <Screen>{null}</Screen>
}
