import { Screen } from "@/components"

export function FolderScreen() {
  return <Screen>{null}</Screen>
}
