import { Screen } from "@/components"

export function AcceptAgreementScreen() {
  return <Screen>{null}</Screen>
}
