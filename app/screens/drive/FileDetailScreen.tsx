import { Screen } from "@/components"

export function FileDetailScreen() {
  return <Screen>{null}</Screen>
}
