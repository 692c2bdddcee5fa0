import { ScrollView, StyleSheet } from "react-native"
import { useNavigation } from "@react-navigation/native"

import { AttachmentChip } from "@/components/files"
import type { Attachment } from "@/services/api"
import { spacing } from "@/theme"

interface DraftAttachmentsProps {
  attachments: Attachment[]
  onChange: (attachments: Attachment[]) => void
}

export function DraftAttachments({ attachments, onChange }: DraftAttachmentsProps) {
  const navigation = useNavigation()

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {attachments.map((attachment) => (
        <AttachmentChip
          key={attachment.id}
          attachment={attachment}
          onPress={() => navigation.navigate("FileDetail", { fileId: attachment.id })}
          onRemove={() => onChange(attachments.filter(({ id }) => id !== attachment.id))}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
