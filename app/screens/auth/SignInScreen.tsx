import { useState } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import Lock from "lucide-react-native/icons/lock"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import {
  Button,
  Callout,
  FieldError,
  FormTextField,
  LinkButton,
  Row,
  SegmentedControl,
} from "@/components"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { codeSignInSchema, passwordSignInSchema } from "@/domain/accountSchemas"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { ScreenProps, StackRoutes } from "@/navigators/routes"
import { getErrorMessage, useSignInWithPasswordMutation } from "@/services/api"
import { useAppSelector } from "@/store/hooks"
import { selectIsSessionExpired } from "@/store/session"

import { CodeForm } from "./CodeForm"
import { EmailField } from "./EmailField"
import { SignInLayout } from "./SignInLayout"
import { useAuthentication } from "./useAuthentication"
import { useCodeRequest } from "./useCodeRequest"

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const isSessionExpired = useAppSelector(selectIsSessionExpired)
  const [method, setMethod] = useState<"password" | "code">("password")
  const [signInWithPassword] = useSignInWithPasswordMutation()
  const { authenticate, error: passwordError } = useAuthentication()
  const { pendingCode, sendCode, cancelCode, codeError } = useCodeRequest()
  const usesPassword = method === "password"
  const error = usesPassword ? passwordError : codeError
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { email: "", password: "" },
    resolver: zodResolver(usesPassword ? passwordSignInSchema : codeSignInSchema),
  })

  const submitForm = handleSubmit((passwordCredentials) =>
    usesPassword
      ? authenticate(signInWithPassword({ passwordCredentials }))
      : sendCode({ email: passwordCredentials.email }),
  )

  function openNewPassword(purpose: StackRoutes["NewPassword"]["purpose"]) {
    navigation.navigate("NewPassword", { purpose, email: getValues("email") })
  }

  return (
    <SignInLayout>
      <ConnectionBanner />
      {pendingCode ? (
        <CodeForm {...pendingCode} onChangeEmail={cancelCode} />
      ) : (
        <>
          {isSessionExpired && (
            <Callout
              tone="accent"
              title={t("auth.expiredTitle")}
              message={t("auth.expiredMessage")}
            />
          )}
          <SegmentedControl
            label={t("auth.method")}
            value={method}
            onChange={setMethod}
            options={[
              { value: "password", label: t("auth.password") },
              { value: "code", label: t("auth.emailCode") },
            ]}
          />
          <EmailField
            control={control}
            hint={usesPassword ? undefined : t("auth.codeHint")}
            returnKeyType={usesPassword ? "next" : "send"}
            onSubmitEditing={() => (usesPassword ? setFocus("password") : submitForm())}
          />
          {usesPassword && (
            <FormTextField
              control={control}
              name="password"
              label={t("auth.password")}
              icon={Lock}
              isPassword
              autoComplete="current-password"
              returnKeyType="go"
              onSubmitEditing={() => submitForm()}
            />
          )}
          <FieldError message={error ? getErrorMessage(error) : undefined} />
          <Button
            label={t(usesPassword ? "auth.signIn" : "auth.sendCode")}
            isLoading={formState.isSubmitting}
            isDisabled={!isOnline}
            onPress={() => submitForm()}
          />
          <Row justify="space-between" gap="lg" isWrapping>
            <LinkButton
              label={t("auth.createAccount.title")}
              onPress={() => openNewPassword("createAccount")}
            />
            <LinkButton
              label={t("auth.forgotPassword")}
              onPress={() => openNewPassword("resetPassword")}
            />
          </Row>
        </>
      )}
    </SignInLayout>
  )
}
