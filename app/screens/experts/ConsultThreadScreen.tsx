import { Screen } from "@/components"

export function ConsultThreadScreen() {
  return <Screen>{null}</Screen>
}
