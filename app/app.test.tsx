import { screen, userEvent } from "@testing-library/react-native"

import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

it("shows a researcher the five tabs", async () => {
  const { fakeApi } = await renderApp()
  await userEvent.press(screen.getByRole("tab", { name: "Me" }))
  expect(getCurrentRoute().name).toBe("Me")
  expect(fakeApi.getRequests("GET /account")).toHaveLength(1)
})
it("restarts", async () => {
  const { restartApp } = await renderApp({ initialRoute: { name: "Points" } })
  expect(getCurrentRoute().name).toBe("Points")
  await restartApp()
  expect(getCurrentRoute().name).toBe("Chats")
})
