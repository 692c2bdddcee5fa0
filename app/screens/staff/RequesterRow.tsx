import Copy from "lucide-react-native/icons/copy"
import User from "lucide-react-native/icons/user"
import UserX from "lucide-react-native/icons/user-x"
import { useTranslation } from "react-i18next"

import { IconButton, ListRow, useCopyText } from "@/components"
import type { Requester } from "@/services/api"

export function RequesterRow({ requester }: { requester?: Requester }) {
  const { t } = useTranslation()
  const copyText = useCopyText()

  if (!requester) {
    return (
      <ListRow
        icon={UserX}
        tone="muted"
        title={t("staff.requester.deleted")}
        subtitle={t("staff.requester.deletedDetail")}
      />
    )
  }
  const [title, ...details] = [requester.displayName, requester.org, requester.email].filter(
    Boolean,
  )
  return (
    <ListRow
      icon={User}
      title={title}
      subtitle={details.join("\n")}
      action={
        <IconButton
          icon={Copy}
          iconSize={18}
          color="muted"
          label={t("staff.requester.copyEmail")}
          onPress={() => copyText(requester.email)}
        />
      }
    />
  )
}
