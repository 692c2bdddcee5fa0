import { screen } from "@testing-library/react-native"

import { fillField, pressButton } from "@dev/testing/interactions"
import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

const renderProfile = () => renderApp({ initialRoute: { name: "Profile" } })

it("shows the saved profile on the Me tab", async () => {
  await renderProfile()

  await fillField("Role", "  Group leader ")
  await pressButton("Save")

  expect(await screen.findByText("Group leader · Example University")).toBeOnTheScreen()
})

it("keeps the input when saving fails", async () => {
  const { fakeApi } = await renderProfile()
  fakeApi.failRoute("PATCH /account")

  await fillField("Name", "Lin Mei")
  await pressButton("Save")

  expect(await screen.findByText("The server had a problem.")).toBeOnTheScreen()
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lin Mei")
})

it("names the limit of a name that is too long", async () => {
  await renderProfile()

  await fillField("Name", "a".repeat(81))

  expect(await screen.findByText("Use at most 80 characters.")).toBeOnTheScreen()
})

it("leaves with unsaved changes only after confirmation", async () => {
  await renderProfile()
  await fillField("Name", "Lin Mei")

  await pressButton("Back")
  expect(getCurrentRoute().name).toBe("Profile")
  await pressButton("Discard")

  expect(getCurrentRoute().name).toBe("Me")
})
