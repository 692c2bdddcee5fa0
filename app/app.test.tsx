import AsyncStorage from "@react-native-async-storage/async-storage"
import { fireEventAsync, screen, waitFor, within } from "@testing-library/react-native"

import { createFakeApi, type FakeApi } from "@dev/fakeApi"
import { createPointsEntry, createUser } from "@dev/fakeApi/routes/account"
import { GFP_DNA } from "@dev/fixtures/orders"
import { createFakeDevice } from "@dev/testing/createFakeDevice"
import { fillField, pressButton, pressControl, signInWithPassword } from "@dev/testing/interactions"
import { advanceSteps, renderOrderForm } from "@dev/testing/orderForm"
import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

import { TOKEN_STORAGE_KEY } from "./store/sessionThunks"

async function closeAppAndReadStorage(): Promise<string> {
  await screen.unmountAsync()
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
}

async function signOutFromMeTab() {
  await pressButton("Account")
  await pressButton("Sign out")
  const sheet = within(screen.getByLabelText("Sign out?"))
  await fireEventAsync.press(sheet.getByRole("button", { name: "Sign out" }))
  await screen.findByRole("button", { name: "Sign in" })
}

describe("first screen", () => {
  it.each([
    ["Chats", {}],
    ["StaffQueue", { role: "staff" as const }],
    ["AcceptAgreement", { agreedAt: null }],
  ])("is %s for a user with %j", async (expectedRoute, userFields) => {
    const fakeApi = createFakeApi()
    fakeApi.account.user = createUser(userFields)

    await renderApp({ fakeApi })

    expect(getCurrentRoute().name).toBe(expectedRoute)
  })

  it("is SignIn after a reinstall that left a token in the keychain", async () => {
    const device = createFakeDevice()
    await device.secureStorage.setItem(TOKEN_STORAGE_KEY, "stale-token")

    await renderApp({ device, isSignedIn: false })

    expect(getCurrentRoute().name).toBe("SignIn")
  })
})

describe("session", () => {
  it("sends the stored token after a restart", async () => {
    const { fakeApi, restartApp } = await renderApp()

    await restartApp({ initialRoute: { name: "Points" } })
    await screen.findByText("Sign-up bonus")

    expect(fakeApi.getRequests("GET /points").at(-1)?.headers.authorization).toBe("Bearer token-1")
  })

  it("keeps the token out of AsyncStorage", async () => {
    const { fakeApi } = await renderApp({ isSignedIn: false })
    await signInWithPassword(fakeApi.account.user.email, fakeApi.account.password)
    await screen.findByRole("tab", { name: "Me" })

    const storedText = await closeAppAndReadStorage()

    expect(storedText).toContain(fakeApi.account.user.email)
    expect(storedText).not.toContain(fakeApi.account.token)
  })

  it("is revoked on the server at sign-out", async () => {
    const { fakeApi } = await renderApp({ initialTab: "Me" })

    await signOutFromMeTab()

    expect(fakeApi.getRequests("POST /auth/signout")).toMatchObject([
      { headers: { authorization: "Bearer token-1" } },
    ])
  })

  it("can be ended offline", async () => {
    const { fakeApi } = await renderApp({ initialTab: "Me", isOnline: false })

    await signOutFromMeTab()

    expect(await closeAppAndReadStorage()).not.toContain(fakeApi.account.user.email)
  })

  it("is revoked on reconnection after an offline sign-out and a restart", async () => {
    const { fakeApi, restartApp, setOnline } = await renderApp({
      initialTab: "Me",
      isOnline: false,
    })
    await signOutFromMeTab()
    await restartApp({ isOnline: false })

    await setOnline(true)

    await waitFor(() =>
      expect(fakeApi.getRequests("POST /auth/signout")).toMatchObject([
        { headers: { authorization: "Bearer token-1" } },
      ]),
    )
  })
})

describe("a session that the server ends", () => {
  async function expireSessionWithOrderDraft() {
    const app = await renderOrderForm({ service: "synthesis" })
    await fillField("Sequence", GFP_DNA)
    await advanceSteps(4)
    app.fakeApi.refuseRoute("POST /orders", { status: 401, message: "Sign in again." })
    await pressButton("Submit order")
    await screen.findByRole("button", { name: "Sign in" })
    return app
  }

  it("is reported on the sign-in screen", async () => {
    const { fakeApi } = await renderApp({ initialTab: "Me" })
    fakeApi.refuseRoute("GET /points", { status: 401, message: "Sign in again." })

    await pressButton(/See usage/)

    expect(await screen.findByText("You were signed out")).toBeOnTheScreen()
  })

  it("leaves the open form as a draft for the same account, across a restart", async () => {
    const { fakeApi, restartApp } = await expireSessionWithOrderDraft()

    await restartApp()
    await signInWithPassword(fakeApi.account.user.email, fakeApi.account.password)
    await pressControl("tab", "Lab")

    expect(await screen.findByText("Gene synthesis, step 5 of 5")).toBeOnTheScreen()
  })
})

describe("a second account on the same phone", () => {
  async function switchAccount({ account }: FakeApi) {
    await pressButton("Back")
    await signOutFromMeTab()
    account.user = createUser({ id: "user-2", email: "second@example.edu" })
    account.token = "token-2"
    await signInWithPassword(account.user.email, account.password)
    await pressControl("tab", "Me")
  }

  it("does not see the cached data of the first", async () => {
    const { fakeApi } = await renderApp({ initialRoute: { name: "Points" } })
    await screen.findByText("Sign-up bonus")
    fakeApi.delayRoute("GET /points")

    await switchAccount(fakeApi)
    await pressButton(/See usage/)

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen()
    expect(screen.queryByText("Sign-up bonus")).toBeNull()
  })

  it("does not see the drafts of the first", async () => {
    const { fakeApi } = await renderApp({ initialRoute: { name: "Feedback", params: {} } })
    await fillField("Your message", "An unpublished result")

    await switchAccount(fakeApi)
    await pressButton("Send feedback")

    expect(screen.getByLabelText("Your message")).toHaveDisplayValue("")
  })
})

it("recovers from a render error through Retry", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation()
  const { fakeApi } = await renderApp({ initialTab: "Me" })
  fakeApi.account.pointsEntries = [createPointsEntry({ createdAt: "not a timestamp" })]
  await pressButton(/See usage/)
  await screen.findByText("Foldwell ran into a problem")
  consoleError.mockRestore()
  fakeApi.account.pointsEntries = [createPointsEntry()]

  await pressButton("Retry")
  await pressButton(/See usage/)

  expect(await screen.findByText("Sign-up bonus")).toBeOnTheScreen()
})
