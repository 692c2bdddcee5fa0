import Coins from "lucide-react-native/icons/coins"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components"
import { usePointsSummary } from "@/hooks/usePointsSummary"
import { useRequestPoints } from "@/hooks/useRequestPoints"

interface PointsBannerProps {
  isSendRefused: boolean
  /** A running turn may hold the whole balance as a reservation that is later refunded. */
  isAnswering: boolean
}

export function PointsBanner({ isSendRefused, isAnswering }: PointsBannerProps) {
  const { t } = useTranslation()
  const requestPoints = useRequestPoints()
  const hasZeroBalance = usePointsSummary().data?.balance === 0 && !isAnswering

  if (!hasZeroBalance && !isSendRefused) return null
  return (
    <Banner
      tone="warning"
      icon={Coins}
      title={t("chats.composer.notEnoughPoints")}
      detail={isSendRefused ? t("chats.composer.notSent") : undefined}
      action={{ label: t("common.points.request"), onPress: requestPoints }}
    />
  )
}
