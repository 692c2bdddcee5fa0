import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

/** Returns a function that opens Feedback with a request for points. */
export function useRequestPoints(): () => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return () => navigation.navigate("Feedback", { text: t("common.points.requestText") })
}
