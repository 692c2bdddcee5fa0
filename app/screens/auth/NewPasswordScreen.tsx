import { zodResolver } from "@hookform/resolvers/zod"
import KeyRound from "lucide-react-native/icons/key-round"
import Lock from "lucide-react-native/icons/lock"
import MailCheck from "lucide-react-native/icons/mail-check"
import UserRoundPlus from "lucide-react-native/icons/user-round-plus"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import {
  Button,
  Column,
  FieldError,
  FormTextField,
  IconTile,
  Screen,
  StackHeader,
  Text,
} from "@/components"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { newPasswordSchema } from "@/domain/accountSchemas"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { ScreenProps } from "@/navigators/routes"
import { getErrorMessage } from "@/services/api"

import { CodeForm } from "./CodeForm"
import { EmailField } from "./EmailField"
import { useCodeRequest } from "./useCodeRequest"

const purposeIcons = { createAccount: UserRoundPlus, resetPassword: KeyRound }

/** Creates an account or resets a password. The server does both when it verifies the code. */
export function NewPasswordScreen({ navigation, route }: ScreenProps<"NewPassword">) {
  const { purpose, email } = route.params
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const { pendingCode, sendCode, cancelCode, codeError } = useCodeRequest()
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { email, password: "" },
    resolver: zodResolver(newPasswordSchema),
  })
  const submitForm = handleSubmit(sendCode)

  return (
    <Screen
      isScrollable
      header={
        <StackHeader
          title={t(`auth.${purpose}.title`)}
          onBack={pendingCode ? cancelCode : navigation.goBack}
        />
      }
      banner={<ConnectionBanner />}
    >
      <IconTile size="large" icon={pendingCode ? MailCheck : purposeIcons[purpose]} />
      {pendingCode ? (
        <CodeForm {...pendingCode} onChangeEmail={cancelCode} />
      ) : (
        <Column gap="lg">
          <Column gap="xs">
            <Text role="heading" variant="title">
              {t(`auth.${purpose}.heading`)}
            </Text>
            <Text color="muted">{t(`auth.${purpose}.message`)}</Text>
          </Column>
          <EmailField
            control={control}
            returnKeyType="next"
            onSubmitEditing={() => setFocus("password")}
          />
          <FormTextField
            control={control}
            name="password"
            label={t(`auth.${purpose}.password`)}
            hint={t("auth.passwordHint")}
            icon={Lock}
            isPassword
            autoComplete="new-password"
            returnKeyType="send"
            onSubmitEditing={() => submitForm()}
          />
          <FieldError message={codeError && getErrorMessage(codeError)} />
          <Button
            label={t("auth.sendCode")}
            isLoading={formState.isSubmitting}
            isDisabled={!isOnline}
            onPress={() => submitForm()}
          />
        </Column>
      )}
    </Screen>
  )
}
