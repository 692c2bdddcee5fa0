import { screen } from "@testing-library/react-native"

import { createFakeApi } from "@dev/fakeApi"
import { fillField, pressButton, pressControl, signInWithPassword } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

const EMAIL = "mei.lin@example.edu"

async function requestCode() {
  await pressControl("tab", "E-mail code")
  await fillField("E-mail", EMAIL)
  await pressButton("Send code")
}

describe("with a password", () => {
  it("opens Chats", async () => {
    const { fakeApi } = await renderApp({ isSignedIn: false })

    await signInWithPassword(EMAIL, fakeApi.account.password)

    expect(await screen.findByRole("tab", { name: "Chats" })).toBeSelected()
  })

  it("shows the server's refusal and keeps the input", async () => {
    await renderApp({ isSignedIn: false })

    await signInWithPassword(EMAIL, "wrong password")

    expect(await screen.findByText("Wrong e-mail address or password.")).toBeOnTheScreen()
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL)
    expect(screen.queryByText("You were signed out")).toBeNull()
  })

  it("names the empty fields without a request", async () => {
    const { fakeApi } = await renderApp({ isSignedIn: false })

    await pressButton("Sign in")

    expect(await screen.findByText("Enter your e-mail address.")).toBeOnTheScreen()
    expect(screen.getByText("Enter your password.")).toBeOnTheScreen()
    expect(fakeApi.getRequests("POST /auth/password")).toEqual([])
  })

  it("is disabled offline", async () => {
    await renderApp({ isSignedIn: false, isOnline: false })

    expect(screen.getByRole("button", { name: "Sign in" })).toBeDisabled()
  })
})

describe("with an e-mail code", () => {
  it("signs in as soon as six digits are entered", async () => {
    const { fakeApi } = await renderApp({ isSignedIn: false })
    await requestCode()

    await fillField("6-digit code", fakeApi.account.code)

    expect(await screen.findByRole("tab", { name: "Chats" })).toBeSelected()
  })

  it("does not set a password that was typed before the method changed", async () => {
    const { fakeApi } = await renderApp({ isSignedIn: false })
    await fillField("Password", "a wrong guess")
    await requestCode()

    await fillField("6-digit code", fakeApi.account.code)
    await screen.findByRole("tab", { name: "Chats" })

    const [{ body }] = fakeApi.getRequests("POST /auth/code/verify")
    expect(body).toEqual({ email: EMAIL, code: fakeApi.account.code })
  })

  it("shows the refusal of a wrong code", async () => {
    await renderApp({ isSignedIn: false })
    await requestCode()

    await fillField("6-digit code", "000000")

    expect(await screen.findByText("That code is wrong or has expired.")).toBeOnTheScreen()
  })

  it("offers a new code only after 60 seconds", async () => {
    const { fakeApi } = await renderApp({ isSignedIn: false })
    await requestCode()
    expect(await screen.findByRole("button", { name: /New code in/ })).toBeDisabled()

    const getTime = Date.now
    const clock = jest.spyOn(Date, "now").mockImplementation(() => getTime() + 60_000)
    await pressButton("Send a new code")
    await screen.findByRole("button", { name: /New code in/ })
    clock.mockRestore()

    expect(fakeApi.getRequests("POST /auth/code/request")).toHaveLength(2)
  })

  it("accepts the earlier code when a new one is refused as too soon", async () => {
    const fakeApi = createFakeApi()
    const refusal = { status: 429, code: "code_recently_sent", message: "A code was just sent." }
    fakeApi.refuseRoute("POST /auth/code/request", refusal)
    await renderApp({ fakeApi, isSignedIn: false })

    await requestCode()

    expect(await screen.findByLabelText("6-digit code")).toBeOnTheScreen()
    expect(screen.getByText(refusal.message)).toBeOnTheScreen()
  })

  it("stays on the address when the code could not be sent", async () => {
    const { fakeApi } = await renderApp({ isSignedIn: false })
    fakeApi.failRoute("POST /auth/code/request")

    await requestCode()

    expect(await screen.findByText("The server had a problem.")).toBeOnTheScreen()
    expect(screen.queryByLabelText("6-digit code")).toBeNull()
  })
})

it("switches to Chinese", async () => {
  await renderApp({ isSignedIn: false })

  await pressButton("中文")

  expect(screen.getByRole("button", { name: "登录" })).toBeOnTheScreen()
})
