import { Screen } from "@/components"

export function StaffOrderScreen() {
  return <Screen>{null}</Screen>
}
