import Mail from "lucide-react-native/icons/mail"
import type { Control } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FormTextField, type TextFieldProps } from "@/components"
import type { PasswordCredentials } from "@/services/api"

type EmailFieldProps = Pick<TextFieldProps, "hint" | "returnKeyType" | "onSubmitEditing"> & {
  control: Control<PasswordCredentials>
}

export function EmailField(props: EmailFieldProps) {
  const { t } = useTranslation()

  return (
    <FormTextField
      name="email"
      label={t("auth.email")}
      placeholder={t("auth.emailPlaceholder")}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  )
}
