import { ListGroup, ListRow } from "@/components"
import { FileCategoryIcon } from "@/components/files/FileCategoryIcon"
import type { Attachment } from "@/services/api"
import { formatBytes } from "@/utils/formatNumber"

interface OrderAttachmentsProps {
  attachments: Attachment[]
  onOpen: (fileId: string) => void
}

export function OrderAttachments({ attachments, onOpen }: OrderAttachmentsProps) {
  if (attachments.length === 0) return null

  return (
    <ListGroup>
      {attachments.map(({ id, name, category, sizeBytes }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={formatBytes(sizeBytes)}
          leading={<FileCategoryIcon category={category} />}
          onPress={() => onOpen(id)}
        />
      ))}
    </ListGroup>
  )
}
