import { Screen } from "@/components"

export function StaffQueueScreen() {
  return <Screen>{null}</Screen>
}
