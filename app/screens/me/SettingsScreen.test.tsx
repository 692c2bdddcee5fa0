import { screen, waitFor } from "@testing-library/react-native"

import { createFakeDevice } from "@dev/testing/createFakeDevice"
import { pressButton, pressControl } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

const initialRoute = { name: "Settings" } as const

function renderWithPermission(permission: "granted" | "denied") {
  const device = createFakeDevice()
  device.notifications.permission = permission
  return renderApp({ device, initialRoute })
}

it("relabels the screen when the language changes", async () => {
  await renderApp({ initialRoute, language: "zh" })

  await pressControl("tab", "English")

  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen()
})

it("sends the language to the server", async () => {
  const { fakeApi } = await renderApp({ initialRoute })

  await pressControl("tab", "中文")

  await waitFor(() =>
    expect(fakeApi.getRequests("PATCH /account")).toMatchObject([
      { body: { language: "zh" }, headers: { "accept-language": "zh" } },
    ]),
  )
})

it("remembers the theme and the language", async () => {
  const { device, restartApp } = await renderApp({ initialRoute })
  await pressControl("tab", "Dark")
  await pressControl("tab", "中文")

  await restartApp({ initialRoute })

  expect(screen.getByRole("tab", { name: "深色" })).toBeSelected()
  expect(device.setColorScheme).toHaveBeenLastCalledWith("dark")
})

it("registers the phone when notifications are switched on", async () => {
  const { fakeApi } = await renderApp({ initialRoute })

  await pressControl("switch")

  await waitFor(() => expect(fakeApi.account.pushToken).toBe("ExponentPushToken[fake]"))
})

it("unregisters the phone on reconnection when notifications were switched off offline", async () => {
  const { fakeApi, setOnline } = await renderWithPermission("granted")
  await waitFor(() => expect(fakeApi.account.pushToken).not.toBeNull())
  await setOnline(false)

  await pressControl("switch")
  await setOnline(true)

  await waitFor(() => expect(fakeApi.account.pushToken).toBeNull())
})

it("opens the system settings when permission is denied", async () => {
  const { device } = await renderWithPermission("denied")

  await pressButton(/Notifications are not allowed/)

  expect(device.notifications.openSystemSettings).toHaveBeenCalled()
})
