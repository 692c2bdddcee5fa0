import { StackHeader } from "@/components"
import type { ScreenProps } from "@/navigators/routes"

import { NewFolderButton } from "./actions/NewFolderButton"
import { FolderView } from "./FolderView"

export function FolderScreen({ route, navigation }: ScreenProps<"Folder">) {
  const { folderId, name } = route.params

  return (
    <FolderView
      folderId={folderId}
      header={
        <StackHeader
          title={name}
          onBack={navigation.goBack}
          trailing={<NewFolderButton parentId={folderId} />}
        />
      }
    />
  )
}
