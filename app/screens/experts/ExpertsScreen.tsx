import { Screen } from "@/components"

export function ExpertsScreen() {
  return <Screen>{null}</Screen>
}
