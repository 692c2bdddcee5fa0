import { screen, userEvent } from "@testing-library/react-native"

import { pressButton } from "@dev/testing/interactions"
import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

const renderAccount = () => renderApp({ initialRoute: { name: "Account" } })

async function deleteAccount() {
  await pressButton("Delete account")
  await userEvent.press(screen.getByRole("checkbox"))
  await userEvent.press(await screen.findByRole("button", { name: "Delete", disabled: false }))
}

it("requires an acknowledgement before deletion", async () => {
  await renderAccount()

  await pressButton("Delete account")

  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled()
})

it("returns to sign-in after deletion", async () => {
  const { fakeApi } = await renderAccount()

  await deleteAccount()

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen()
  expect(fakeApi.getRequests("DELETE /account")).toHaveLength(1)
})

it("stays signed in when deletion fails", async () => {
  const { fakeApi } = await renderAccount()
  fakeApi.failRoute("DELETE /account")

  await deleteAccount()

  expect(await screen.findByText("The server had a problem.")).toBeOnTheScreen()
  expect(getCurrentRoute().name).toBe("Account")
})

it("warns about an order that is under way", async () => {
  const { fakeApi } = await renderAccount()
  fakeApi.on("GET /orders", ({ query }) => ({
    items: query.status === "in_progress" ? [{ orderNumber: "FW-1038" }] : [],
    nextCursor: null,
  }))

  await pressButton("Delete account")

  expect(await screen.findByText("FW-1038 is under way")).toBeOnTheScreen()
})
