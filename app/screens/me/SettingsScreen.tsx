import Moon from "lucide-react-native/icons/moon"
import Smartphone from "lucide-react-native/icons/smartphone"
import Sun from "lucide-react-native/icons/sun"
import { useTranslation } from "react-i18next"

import { Card, Screen, SectionHeader, SegmentedControl, StackHeader, Text } from "@/components"
import { type Language, languageNames } from "@/i18n"
import type { ScreenProps } from "@/navigators/routes"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { preferencesChanged, selectLanguage, selectPreferences } from "@/store/preferences"
import type { ThemePreference } from "@/theme"

import { NotificationSetting } from "./NotificationSetting"

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const currentLanguage = useAppSelector(selectLanguage)
  const currentTheme = useAppSelector(selectPreferences).theme

  return (
    <Screen
      isScrollable
      header={<StackHeader title={t("me.settings.title")} onBack={navigation.goBack} />}
    >
      <SectionHeader title={t("me.settings.language")} />
      <Card>
        <SegmentedControl<Language>
          label={t("me.settings.language")}
          value={currentLanguage}
          onChange={(language) => dispatch(preferencesChanged({ language }))}
          options={[
            { value: "en", label: languageNames.en },
            { value: "zh", label: languageNames.zh },
          ]}
        />
        <Text variant="small" color="muted">
          {t("me.settings.languageHint")}
        </Text>
      </Card>
      <SectionHeader title={t("me.settings.theme")} />
      <Card>
        <SegmentedControl<ThemePreference>
          label={t("me.settings.theme")}
          value={currentTheme}
          onChange={(theme) => dispatch(preferencesChanged({ theme }))}
          options={[
            { value: "system", label: t("me.settings.themes.system"), icon: Smartphone },
            { value: "light", label: t("me.settings.themes.light"), icon: Sun },
            { value: "dark", label: t("me.settings.themes.dark"), icon: Moon },
          ]}
        />
      </Card>
      <SectionHeader title={t("me.settings.notifications")} />
      <NotificationSetting />
    </Screen>
  )
}
