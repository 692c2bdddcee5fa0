import FlaskConical from "lucide-react-native/icons/flask-conical"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import { useTranslation } from "react-i18next"

import { ListRow, type RowPosition } from "@/components"
import type { FileLink } from "@/services/api"

interface FileLinkRowProps {
  link: FileLink
  position: RowPosition
  showsFileName: boolean
}

export function FileLinkRow({ link, position, showsFileName }: FileLinkRowProps) {
  const { t } = useTranslation()
  const isOrder = link.kind === "order"
  const recordLabels = isOrder
    ? [link.orderName, link.orderNumber, link.service && t(`order.services.${link.service}`)]
    : [t("drive.deletion.consultation")]
  const [title = "", ...details] = [
    showsFileName ? link.fileName : undefined,
    ...recordLabels,
  ].filter(Boolean)

  return (
    <ListRow
      title={title}
      subtitle={details.join(" · ")}
      icon={isOrder ? FlaskConical : GraduationCap}
      tone={isOrder ? "success" : "violet"}
      position={position}
    />
  )
}
