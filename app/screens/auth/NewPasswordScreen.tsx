import { Screen } from "@/components"

export function NewPasswordScreen() {
  return <Screen>{null}</Screen>
}
