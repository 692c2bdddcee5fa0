import { Screen } from "@/components"

export function StaffConsultScreen() {
  return <Screen>{null}</Screen>
}
