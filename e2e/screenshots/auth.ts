import { captureScreen, createAccount, createEmail, expect, openTab, tapButton } from "../support"

captureScreen("sign-in", { role: "guest", hasOfflineState: true })

captureScreen("sign-in-refused", {
  role: "guest",
  async open({ page, t }) {
    await page.getByRole("textbox", { name: t("auth.email") }).fill(createEmail())
    await page.getByRole("textbox", { name: t("auth.password") }).fill("wrong password")
    await tapButton(page, t("auth.signIn"))
    await expect(page.getByRole("alert")).toBeVisible()
  },
})

captureScreen("sign-in-code", {
  role: "guest",
  async open({ page, t }) {
    await openTab(page, t("auth.emailCode"))
    await page.getByRole("textbox", { name: t("auth.email") }).fill(createEmail())
    await tapButton(page, t("auth.sendCode"))
    await page.getByLabel(t("auth.code.label")).fill("4829")
  },
})

captureScreen("create-account", {
  role: "guest",
  open: ({ page, t }) => tapButton(page, t("auth.createAccount.title")),
})

captureScreen("forgot-password", {
  role: "guest",
  async open({ page, t }) {
    await tapButton(page, t("auth.forgotPassword"))
    await tapButton(page, t("auth.sendCode"))
  },
})

captureScreen("accept-agreement", {
  role: "guest",
  seed: createAccount,
  async open({ page, t, data: account }) {
    await page.getByRole("textbox", { name: t("auth.email") }).fill(account.email)
    await page.getByRole("textbox", { name: t("auth.password") }).fill(account.password)
    await tapButton(page, t("auth.signIn"))
    await expect(page.getByRole("heading", { name: t("agreement.title") })).toBeVisible()
  },
})
