import { useNavigation } from "@react-navigation/native"
import PencilLine from "lucide-react-native/icons/pencil-line"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components"
import { getStepProgress } from "@/domain/orderSteps"
import { useAppSelector } from "@/store/hooks"
import { selectOrderDrafts } from "@/store/orderDrafts"

export function DraftBanners() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const drafts = useAppSelector(selectOrderDrafts)

  return Object.values(drafts).map(({ values: { service }, step }) => (
    <Banner
      key={service}
      tone="accent"
      icon={PencilLine}
      title={t("lab.draft.title")}
      detail={t("lab.draft.summary", {
        name: t(`order.services.${service}`),
        ...getStepProgress(service, step),
      })}
      action={{
        label: t("common.continue"),
        onPress: () => navigation.navigate("OrderForm", { service }),
      }}
    />
  ))
}
