import { useState } from "react"
import { StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"

import { Button, Column, LinkButton, Row, Text, TextField, useToast } from "@/components"
import { CODE_LENGTH, extractCode } from "@/domain/accountSchemas"
import { useIsOnline } from "@/hooks/useIsOnline"
import { getErrorMessage, useRequestCodeMutation, useVerifyCodeMutation } from "@/services/api"
import { fonts } from "@/theme"
import { useAndroidBackButton } from "@/utils/useAndroidBackButton"

import { useAuthentication } from "./useAuthentication"
import type { PendingCode } from "./useCodeRequest"
import { useCountdown } from "./useCountdown"

const RESEND_INTERVAL_SECONDS = 60

export function CodeForm({
  email,
  password,
  notice,
  onChangeEmail,
}: PendingCode & { onChangeEmail: () => void }) {
  const { t } = useTranslation()
  const showToast = useToast()
  const isOnline = useIsOnline()
  const [code, setCode] = useState("")
  const [requestCode, { isSuccess: wasResent }] = useRequestCodeMutation()
  const [verifyCode, { isLoading }] = useVerifyCodeMutation()
  const { authenticate, error, setError } = useAuthentication()
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_INTERVAL_SECONDS)
  useAndroidBackButton(onChangeEmail)

  function submitCode(completeCode: string) {
    void authenticate(verifyCode({ codeVerification: { email, password, code: completeCode } }))
  }

  function changeCode(text: string) {
    const nextCode = extractCode(text)
    if (nextCode === code || isLoading) return
    setCode(nextCode)
    setError(undefined)
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode)
  }

  async function resendCode() {
    const result = await requestCode({ codeRequest: { email } })
    setError(result.error)
    if (result.error) return
    setCode("")
    restartCountdown()
    showToast(t("auth.code.resent"))
  }

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t("auth.code.title")}
        </Text>
        <Text color="muted">{t("auth.code.message", { email })}</Text>
      </Column>
      <TextField
        autoFocus
        label={t("auth.code.label")}
        value={code}
        onChangeText={changeCode}
        error={error ? getErrorMessage(error) : undefined}
        hint={wasResent ? undefined : notice}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <Button
        label={t("common.continue")}
        isLoading={isLoading}
        isDisabled={!isOnline || code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <Row justify="space-between" gap="lg" isWrapping>
        <LinkButton label={t("auth.code.changeEmail")} onPress={onChangeEmail} />
        <LinkButton
          label={
            remainingSeconds > 0
              ? t("auth.code.resendIn", { seconds: remainingSeconds })
              : t("auth.code.resend")
          }
          isDisabled={!isOnline || remainingSeconds > 0}
          onPress={resendCode}
        />
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.monoSemiBold, fontSize: 24, letterSpacing: 10, textAlign: "center" },
})
