// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules"

import { getLocales } from "expo-localization"
import { createInstance, type ParseKeys } from "i18next"
import { initReactI18next } from "react-i18next"

import { en } from "./en"
import { zh } from "./zh"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const resources = { en: { translation: en }, zh: { translation: zh } }

export type Language = keyof typeof resources
export type TranslationKey = ParseKeys

/** Each language's name in that language, so that its readers find it in any interface language. */
export const languageNames: Record<Language, string> = { en: "English", zh: "中文" }

/** Returns the first supported language in the phone's preference order, or English. */
function getDeviceLanguage(): Language {
  const locale = getLocales().find(({ languageCode }) => languageCode && languageCode in resources)
  return locale?.languageCode === "zh" ? "zh" : "en"
}

export const deviceLanguage = getDeviceLanguage()

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources,
  lng: deviceLanguage,
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
})

export function getLanguage(): Language {
  return i18n.language === "zh" ? "zh" : "en"
}
