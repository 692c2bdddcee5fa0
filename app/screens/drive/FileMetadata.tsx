import { useTranslation } from "react-i18next"

import { Badge, Card, KeyValueRow } from "@/components"
import { FileCategoryChip } from "@/components/files"
import type { DriveFile, StructurePreview } from "@/services/api"
import { formatDate } from "@/utils/formatDate"
import { formatBytes } from "@/utils/formatNumber"

interface FileMetadataProps {
  file: DriveFile
  structure?: StructurePreview
}

export function FileMetadata({ file, structure }: FileMetadataProps) {
  const { t } = useTranslation()
  const ligandNames = [...new Set(structure?.ligands.map(({ name }) => name))].join(", ")
  const tagBadges = file.tags.map((tag) => <Badge key={tag} label={tag} />)

  return (
    <Card>
      <KeyValueRow label={t("drive.actions.name")} value={file.name} />
      <KeyValueRow
        label={t("drive.detail.category")}
        value={<FileCategoryChip category={file.category} />}
      />
      <KeyValueRow
        label={t("drive.detail.tags")}
        value={tagBadges.length > 0 ? tagBadges : t("drive.detail.noTags")}
      />
      <KeyValueRow label={t("drive.detail.size")} value={formatBytes(file.sizeBytes)} />
      <KeyValueRow label={t("drive.detail.added")} value={formatDate(file.createdAt)} />
      {!!ligandNames && <KeyValueRow label={t("drive.preview.ligands")} value={ligandNames} />}
    </Card>
  )
}
