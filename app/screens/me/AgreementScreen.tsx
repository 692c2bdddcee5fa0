import { Screen } from "@/components"

export function AgreementScreen() {
  return <Screen>{null}</Screen>
}
