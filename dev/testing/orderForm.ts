import { View } from "react-native"
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native"

import type { StackRoutes } from "@/navigators/routes"
import type { FakeApi } from "@dev/fakeApi"

import { pressButton } from "./interactions"
import { renderApp } from "./renderApp"

export function renderOrderForm(params: StackRoutes["OrderForm"], fakeApi?: FakeApi) {
  return renderApp({ fakeApi, initialTab: "Lab", initialRoute: { name: "OrderForm", params } })
}

export async function selectOption(label: string, name: RegExp): Promise<void> {
  // The dropdown opens only after it is measured, which Jest's View never completes.
  jest
    .spyOn(View.prototype, "measureInWindow")
    .mockImplementation((callback) => callback(0, 0, 358, 52))
  await fireEventAsync.press(await screen.findByRole("combobox", { name: label }))
  await fireEventAsync.press(await screen.findByRole("option", { name }))
}

export async function advanceSteps(stepCount: number): Promise<void> {
  for (let index = 0; index < stepCount; index++) {
    // Validation is asynchronous, so the press needs an asynchronous act scope.
    await fireEventAsync.press(await screen.findByRole("button", { name: /^Next: / }))
  }
}

export async function waitForSubmitButton(): Promise<void> {
  await waitFor(() => expect(screen.getByRole("button", { name: "Submit order" })).toBeEnabled())
}

export async function submitOrder(): Promise<void> {
  await waitForSubmitButton()
  await pressButton("Submit order")
}
