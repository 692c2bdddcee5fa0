import { z } from "zod"

import { countCharacters } from "@/utils/countCharacters"

import { createIssue, createTextSchema } from "./textSchema"

export const CODE_LENGTH = 6
export const MAX_FEEDBACK_LENGTH = 2000

const MIN_PASSWORD_LENGTH = 8
// bcrypt hashes at most 72 bytes.
const MAX_PASSWORD_BYTES = 72

// NFKC converts the full-width letters, digits and @ of a Chinese keyboard.
export const emailSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .min(1, createIssue("auth.errors.emailRequired"))
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, createIssue("auth.errors.emailInvalid"))

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, createIssue("auth.errors.passwordRequired")),
})

export const codeSignInSchema = z.object({ email: emailSchema, password: z.string() })

export const newPasswordSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .refine(
      (text) => countCharacters(text) >= MIN_PASSWORD_LENGTH,
      createIssue("auth.errors.passwordTooShort"),
    )
    .refine(
      (text) => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES,
      createIssue("auth.errors.passwordTooLong"),
    ),
})

export const profileSchema = z.object({
  displayName: createTextSchema(80, "me.profile.over80Characters"),
  org: createTextSchema(120, "me.profile.over120Characters"),
  jobTitle: createTextSchema(80, "me.profile.over80Characters"),
})

export const feedbackSchema = z.object({
  text: createTextSchema(MAX_FEEDBACK_LENGTH, "me.feedback.textTooLong").min(
    1,
    createIssue("me.feedback.textRequired"),
  ),
})

/** Returns the first CODE_LENGTH digits of typed or pasted `text`, such as "482 915". */
export function extractCode(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_LENGTH)
}
