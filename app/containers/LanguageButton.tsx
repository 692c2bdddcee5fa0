import Languages from "lucide-react-native/icons/languages"
import { useTranslation } from "react-i18next"

import { LinkButton } from "@/components"
import { languageNames } from "@/i18n"
import { useAppDispatch } from "@/store/hooks"
import { preferencesChanged } from "@/store/preferences"

/** Switches the interface to the other language. */
export function LanguageButton() {
  const { i18n } = useTranslation()
  const dispatch = useAppDispatch()
  const language = i18n.language === "zh" ? "en" : "zh"

  return (
    <LinkButton
      icon={Languages}
      color="muted"
      label={languageNames[language]}
      onPress={() => void dispatch(preferencesChanged({ language }))}
    />
  )
}
