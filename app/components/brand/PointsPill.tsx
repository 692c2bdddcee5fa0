import Coins from "lucide-react-native/icons/coins"
import { useTranslation } from "react-i18next"

import { formatNumber } from "@/utils/formatNumber"

import { Chip } from "../buttons/Chip"

export function PointsPill({ balance, onPress }: { balance?: number; onPress: () => void }) {
  const { t } = useTranslation()

  if (balance === undefined) return null
  return (
    <Chip
      icon={Coins}
      label={formatNumber(balance)}
      accessibilityLabel={t("components.pointsBalance", { balance })}
      onPress={onPress}
    />
  )
}
