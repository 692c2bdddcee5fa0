import { useTranslation } from "react-i18next"

import { ListRow, type RowPosition } from "@/components"
import { TOPIC_APPEARANCE } from "@/components/consult"
import { ServiceIcon } from "@/components/order"
import type { FileLink } from "@/services/api"

interface FileLinkRowProps {
  link: FileLink
  position: RowPosition
  showsFileName: boolean
}

export function FileLinkRow({ link, position, showsFileName }: FileLinkRowProps) {
  const { t } = useTranslation()
  const { service, topic } = link
  const labels = topic
    ? [t(`experts.topics.${topic}`), t("drive.deletion.consultation")]
    : [link.orderName, link.orderNumber, service && t(`order.services.${service}`)]
  if (showsFileName) labels.unshift(link.fileName)
  const [title = "", ...details] = labels.filter(Boolean)

  return (
    <ListRow
      title={title}
      subtitle={details.join(" · ")}
      leading={service && <ServiceIcon service={service} />}
      position={position}
      {...(topic && TOPIC_APPEARANCE[topic])}
    />
  )
}
