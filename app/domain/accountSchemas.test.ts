import { emailSchema, extractCode, feedbackSchema, newPasswordSchema } from "./accountSchemas"

it.each([" Mei@Example.edu ", "ｍｅｉ＠example.edu"])("normalizes the address %j", (email) => {
  expect(emailSchema.parse(email)).toBe("mei@example.edu")
})

it.each(["mei", "mei@example", "mei lin@example.edu", "mei@example..edu"])(
  "rejects the address %j",
  (email) => {
    expect(emailSchema.safeParse(email).error?.issues[0].message).toBe("auth.errors.emailInvalid")
  },
)

it.each([
  ["🧬".repeat(7), "auth.errors.passwordTooShort"],
  ["a".repeat(8), undefined],
  ["酶".repeat(24), undefined],
  ["酶".repeat(25), "auth.errors.passwordTooLong"],
])("checks the length of the password %s", (password, expectedMessage) => {
  const { error } = newPasswordSchema.safeParse({ email: "mei@example.edu", password })

  expect(error?.issues[0].message).toBe(expectedMessage)
})

it.each([
  ["blank text", " \n", "me.feedback.textRequired"],
  ["2,000 emoji", "🧬".repeat(2000), undefined],
  ["2,001 emoji", "🧬".repeat(2001), "me.feedback.textTooLong"],
])("checks feedback of %s", (_description, text, expectedMessage) => {
  expect(feedbackSchema.safeParse({ text }).error?.issues[0].message).toBe(expectedMessage)
})

it.each(["482 915", "４８２９１５", "Your code is 482915. It expires in 10 minutes."])(
  "extracts the code from %j",
  (text) => {
    expect(extractCode(text)).toBe("482915")
  },
)
