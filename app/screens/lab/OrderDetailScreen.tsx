import { Screen } from "@/components"

export function OrderDetailScreen() {
  return <Screen>{null}</Screen>
}
