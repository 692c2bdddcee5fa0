import { useTranslation } from "react-i18next"

import { Button, FieldError, LinkButton, Row, Screen, TabHeader } from "@/components"
import { AgreementText } from "@/components/agreement/AgreementText"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { LanguageButton } from "@/containers/LanguageButton"
import { useIsOnline } from "@/hooks/useIsOnline"
import { getErrorMessage, useAcceptAgreementMutation } from "@/services/api"
import { useAppDispatch } from "@/store/hooks"
import { signOut } from "@/store/sessionThunks"

export function AcceptAgreementScreen() {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isOnline = useIsOnline()
  const [acceptAgreement, { error, isLoading }] = useAcceptAgreementMutation()

  return (
    <Screen
      isScrollable
      header={<TabHeader title={t("agreement.title")} trailing={<LanguageButton />} />}
      banner={<ConnectionBanner />}
      footer={
        <>
          <FieldError message={error && getErrorMessage(error)} />
          <Button
            label={t("auth.agreement.accept")}
            isLoading={isLoading}
            isDisabled={!isOnline}
            onPress={() => void acceptAgreement()}
          />
          <Row justify="center">
            <LinkButton
              color="muted"
              label={t("auth.agreement.decline")}
              onPress={() => dispatch(signOut())}
            />
          </Row>
        </>
      }
    >
      <AgreementText />
    </Screen>
  )
}
