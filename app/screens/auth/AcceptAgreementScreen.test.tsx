import { screen } from "@testing-library/react-native"

import { createFakeApi } from "@dev/fakeApi"
import { pressButton } from "@dev/testing/interactions"
import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

function renderNewAccount() {
  const fakeApi = createFakeApi()
  fakeApi.account.user.agreedAt = null
  return renderApp({ fakeApi })
}

it("opens Chats once the agreement is accepted", async () => {
  await renderNewAccount()

  await pressButton("Accept and continue")

  expect(await screen.findByRole("tab", { name: "Chats" })).toBeSelected()
})

it("stays on the agreement when accepting fails", async () => {
  const { fakeApi } = await renderNewAccount()
  fakeApi.failRoute("POST /auth/agree")

  await pressButton("Accept and continue")

  expect(await screen.findByText("The server had a problem.")).toBeOnTheScreen()
  expect(getCurrentRoute().name).toBe("AcceptAgreement")
})

it("signs out when the agreement is declined", async () => {
  await renderNewAccount()

  await pressButton("Decline and sign out")

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen()
})
