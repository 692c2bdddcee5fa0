import { Screen } from "@/components"

export function OrderFormScreen() {
  return <Screen>{null}</Screen>
}
