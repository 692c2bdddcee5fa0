import type { ReactNode } from "react"
import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { Screen, StackHeader } from "@/components"

/** The frame of what precedes the form: loading, the service choice and a draft conflict. */
export function NewOrderPage({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Screen
      isScrollable
      header={<StackHeader title={t("lab.serviceChoice.header")} onBack={navigation.goBack} />}
    >
      {children}
    </Screen>
  )
}
