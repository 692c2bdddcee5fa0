import Coins from "lucide-react-native/icons/coins"
import { useTranslation } from "react-i18next"

import { Chip } from "../buttons/Chip"

export function PointsPill({ balance, onPress }: { balance?: number; onPress: () => void }) {
  const { t, i18n } = useTranslation()

  if (balance === undefined) return null
  return (
    <Chip
      icon={Coins}
      label={balance.toLocaleString(i18n.language)}
      accessibilityLabel={t("components.pointsBalance", { balance })}
      onPress={onPress}
    />
  )
}
