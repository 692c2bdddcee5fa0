import { screen } from "@testing-library/react-native"

import { buildOrder } from "@dev/fixtures/orders"
import { pressButton, pressControl } from "@dev/testing/interactions"
import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

const renderAccount = () => renderApp({ initialRoute: { name: "Account" } })

async function deleteAccount() {
  await pressButton("Delete account")
  await pressControl("checkbox")
  await pressButton("Delete")
}

it("requires an acknowledgement before deletion", async () => {
  const { fakeApi } = await renderAccount()
  fakeApi.orders.orders.push(buildOrder({ status: "accepted" }))

  await pressButton("Delete account")
  // The button is also disabled while the orders load.
  await screen.findByText(/FW-1038/)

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

it.each(["accepted", "in_progress"] as const)("warns about an %s order", async (status) => {
  const { fakeApi } = await renderAccount()
  fakeApi.orders.orders.push(buildOrder({ status }))

  await pressButton("Delete account")

  expect(await screen.findByText("FW-1038 is under way")).toBeOnTheScreen()
})
