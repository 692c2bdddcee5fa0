import { Screen } from "@/components"

export function FeedbackScreen() {
  return <Screen>{null}</Screen>
}
