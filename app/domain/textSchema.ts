import { z } from "zod"

import type { TranslationKey } from "@/i18n"
import { countCharacters } from "@/utils/countCharacters"

/** Form fields translate an error message that is a translation key. */
export const createIssue = (error: TranslationKey) => ({ error })

export function createTextSchema(maxLength: number, messageKey: TranslationKey) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, createIssue(messageKey))
}
