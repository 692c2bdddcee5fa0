import { useTranslation } from "react-i18next"

import { Screen, StackHeader } from "@/components"
import { AgreementText } from "@/components/agreement/AgreementText"
import type { ScreenProps } from "@/navigators/routes"

export function AgreementScreen({ navigation }: ScreenProps<"Agreement">) {
  const { t } = useTranslation()

  return (
    <Screen
      isScrollable
      header={
        <StackHeader
          title={t("agreement.title")}
          subtitle={t("agreement.version")}
          onBack={navigation.goBack}
        />
      }
    >
      <AgreementText />
    </Screen>
  )
}
