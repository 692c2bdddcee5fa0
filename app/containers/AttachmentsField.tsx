import { useState } from "react"
import { useNavigation } from "@react-navigation/native"
import Paperclip from "lucide-react-native/icons/paperclip"
import { useTranslation } from "react-i18next"

import { Button, FieldFrame, Row } from "@/components"
import { AttachmentChip } from "@/components/files"
import { MAX_ATTACHMENT_COUNT } from "@/domain/attachments"
import type { Attachment } from "@/services/api"

import { DriveFilePickerSheet } from "./DriveFilePickerSheet"

interface AttachmentsFieldProps {
  value: Attachment[]
  onChange: (attachments: Attachment[]) => void
  label?: string
}

export function AttachmentsField({ value, onChange, label }: AttachmentsFieldProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  return (
    <FieldFrame label={label}>
      <Row isWrapping>
        {value.map((attachment) => (
          <AttachmentChip
            key={attachment.id}
            attachment={attachment}
            onPress={() => navigation.navigate("FileDetail", { fileId: attachment.id })}
            onRemove={() => onChange(value.filter(({ id }) => id !== attachment.id))}
          />
        ))}
        <Button
          variant="secondary"
          size="small"
          icon={Paperclip}
          label={t("drive.picker.attachFromDrive")}
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      <DriveFilePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        maxCount={MAX_ATTACHMENT_COUNT}
        selectedFiles={value}
        onConfirm={onChange}
      />
    </FieldFrame>
  )
}
