import { useEffect, useRef, useState } from "react"
import { StyleSheet } from "react-native"
import Upload from "lucide-react-native/icons/upload"
import { useTranslation } from "react-i18next"
import { useKeyboardState } from "react-native-keyboard-controller"

import { Button, Row, Sheet, Text } from "@/components"
import { convertToAttachment } from "@/components/files"
import { useDeviceUpload } from "@/hooks/useDeviceUpload"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { Attachment, DriveFile, Folder } from "@/services/api"

import { FileBrowser } from "./files/FileBrowser"

interface DriveFilePickerSheetProps {
  isOpen: boolean
  onClose: () => void
  /** Receives the whole selection, after `onClose`. */
  onConfirm: (files: Attachment[]) => unknown
  /** With 1, pressing a file confirms it. */
  maxCount: number
  selectedFiles?: Attachment[]
  showsUnreadableNote?: boolean
}

export function DriveFilePickerSheet(props: DriveFilePickerSheetProps) {
  const { t } = useTranslation()

  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={t("drive.picker.title")}
      isFullHeight
    >
      <FilePicker {...props} />
    </Sheet>
  )
}

function FilePicker({
  onClose,
  onConfirm,
  maxCount,
  selectedFiles = [],
  showsUnreadableNote,
}: DriveFilePickerSheetProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const [path, setPath] = useState<Folder[]>([])
  const [selection, setSelection] = useState(selectedFiles)
  const uploadFromDevice = useDeviceUpload(path.at(-1)?.id)
  const isMultiple = maxCount > 1
  const isFull = isMultiple && selection.length >= maxCount
  const isSelected = (file: DriveFile) => isMultiple && selection.some(({ id }) => id === file.id)

  // An upload can finish after the picker has closed, and must then select nothing.
  const isMountedRef = useRef(true)
  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
    }
  }, [])

  function confirmFiles(files: Attachment[]) {
    onClose()
    onConfirm(files)
  }

  function selectFiles(files: DriveFile[]) {
    const attachments = files.map(convertToAttachment)
    if (isMultiple) {
      setSelection((current) =>
        [
          ...current,
          ...attachments.filter((file) => current.every(({ id }) => id !== file.id)),
        ].slice(0, maxCount),
      )
    } else if (attachments.length > 0 && isMountedRef.current) {
      confirmFiles(attachments.slice(0, 1))
    }
  }

  return (
    <>
      <FileBrowser
        note={showsUnreadableNote ? t("drive.picker.unreadableNote") : undefined}
        path={path}
        onPathChange={setPath}
        getRowState={(file) => ({
          isChecked: isMultiple ? isSelected(file) : undefined,
          isDisabled: !isSelected(file) && isFull,
        })}
        onFilePress={(file) =>
          isSelected(file)
            ? setSelection(selection.filter(({ id }) => id !== file.id))
            : selectFiles([file])
        }
      />
      {isMultiple && !isKeyboardVisible && (
        <Text variant="label" aria-live="polite">
          {t("drive.picker.selectedCount", { count: selection.length, maxCount })}
        </Text>
      )}
      <Row>
        <Button
          variant="secondary"
          icon={Upload}
          label={t("drive.upload.action")}
          isDisabled={!isOnline || isFull}
          onPress={() => void uploadFromDevice().then(selectFiles)}
          style={styles.button}
        />
        {isMultiple && (
          <Button
            label={t("drive.picker.attach")}
            isDisabled={selection.length + selectedFiles.length === 0}
            onPress={() => confirmFiles(selection)}
            style={styles.button}
          />
        )}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1 },
})
