import { fireEventAsync, screen } from "@testing-library/react-native"
import { View } from "react-native"

import type { StackRoutes } from "@/navigators/routes"
import type { FakeApi } from "@dev/fakeApi"

import { renderApp } from "./renderApp"

export function renderOrderForm(params: StackRoutes["OrderForm"], fakeApi?: FakeApi) {
  return renderApp({ fakeApi, initialTab: "Lab", initialRoute: { name: "OrderForm", params } })
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole("button", { name }))
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text)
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
  for (let index = 0; index < stepCount; index++) await pressButton(/^Next: /)
}
