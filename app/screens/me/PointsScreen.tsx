import { Screen } from "@/components"

export function PointsScreen() {
  return <Screen>{null}</Screen>
}
