import type { Attachment, DriveFile } from "@/services/api"

export function convertToAttachment({ id, name, category, sizeBytes }: DriveFile): Attachment {
  return { id, name, category, sizeBytes, isDeleted: false }
}
