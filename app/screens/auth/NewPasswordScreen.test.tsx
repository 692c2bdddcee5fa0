import { screen } from "@testing-library/react-native"

import { fillField, pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

it.each([
  ["Create an account", "Password"],
  ["Forgot password?", "New password"],
])("%s sends the password with the code", async (linkName, passwordLabel) => {
  const { fakeApi } = await renderApp({ isSignedIn: false })
  const expectedBody = {
    email: "new@example.edu",
    password: "eight letters",
    code: fakeApi.account.code,
  }
  await fillField("E-mail", expectedBody.email)

  await pressButton(linkName)
  await fillField(passwordLabel, expectedBody.password)
  await pressButton("Send code")
  await fillField("6-digit code", expectedBody.code)
  await screen.findByRole("tab", { name: "Chats" })

  expect(fakeApi.getRequests("POST /auth/code/verify")).toMatchObject([{ body: expectedBody }])
})

it("rejects a short password before a code is sent", async () => {
  const { fakeApi } = await renderApp({ isSignedIn: false })
  await pressButton("Create an account")

  await fillField("E-mail", "new@example.edu")
  await fillField("Password", "1234567")
  await pressButton("Send code")

  expect(await screen.findByText("Use at least 8 characters.")).toBeOnTheScreen()
  expect(fakeApi.getRequests("POST /auth/code/request")).toEqual([])
})
