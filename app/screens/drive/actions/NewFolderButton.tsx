import { useState } from "react"
import { randomUUID } from "expo-crypto"
import FolderPlus from "lucide-react-native/icons/folder-plus"
import { useTranslation } from "react-i18next"

import { IconButton, TextPromptSheet } from "@/components"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useSheetSubmit } from "@/hooks/useSheetSubmit"
import { useCreateFolderMutation } from "@/services/api"

import { MAX_NAME_LENGTH } from "./sheetProps"

export function NewFolderButton({ parentId }: { parentId?: string }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const [createFolder] = useCreateFolderMutation()
  // Set while the sheet is open.
  const [idempotencyKey, setIdempotencyKey] = useState<string>()
  const { error, closeSheet, submitSheet } = useSheetSubmit(() => setIdempotencyKey(undefined))

  async function addFolder(name: string) {
    await createFolder({ newFolder: { name, parentId, idempotencyKey } }).unwrap()
    return t("drive.actions.folderCreated")
  }

  return (
    <>
      <IconButton
        isAtRightEdge
        icon={FolderPlus}
        label={t("drive.actions.newFolder")}
        isDisabled={!isOnline}
        onPress={() => setIdempotencyKey(randomUUID())}
      />
      <TextPromptSheet
        isOpen={idempotencyKey !== undefined}
        onClose={closeSheet}
        title={t("drive.actions.newFolder")}
        label={t("drive.actions.folderName")}
        maxCount={MAX_NAME_LENGTH}
        submitLabel={t("drive.actions.create")}
        error={error}
        onSubmit={(name) => submitSheet(() => addFolder(name))}
      />
    </>
  )
}
