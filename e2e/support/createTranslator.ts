import { createInstance, type TFunction } from "i18next"

import { en } from "@/i18n/en"
import { zh } from "@/i18n/zh"

/** Returns the app's translation function for a browser `locale` such as zh-CN. */
export function createTranslator(locale?: string): Promise<TFunction> {
  return createInstance().init({
    lng: locale,
    fallbackLng: "en",
    resources: { en: { translation: en }, zh: { translation: zh } },
    interpolation: { escapeValue: false },
  })
}
