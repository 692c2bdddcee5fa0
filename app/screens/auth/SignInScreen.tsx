import { Screen } from "@/components"

export function SignInScreen() {
  return <Screen>{null}</Screen>
}
