import { Screen } from "@/components"

export function LabScreen() {
  return <Screen>{null}</Screen>
}
