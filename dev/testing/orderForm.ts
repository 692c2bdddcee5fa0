import { View } from "react-native"

import type { StackRoutes } from "@/navigators/routes"
import type { FakeApi } from "@dev/fakeApi"

import { pressButton, pressControl } from "./interactions"
import { renderApp } from "./renderApp"

export function renderOrderForm(params: StackRoutes["OrderForm"], fakeApi?: FakeApi) {
  return renderApp({ fakeApi, initialTab: "Lab", initialRoute: { name: "OrderForm", params } })
}

export async function selectOption(label: string, name: RegExp): Promise<void> {
  // The dropdown opens only after it is measured, which Jest's View never completes.
  jest
    .spyOn(View.prototype, "measureInWindow")
    .mockImplementation((callback) => callback(0, 0, 358, 52))
  await pressControl("combobox", label)
  await pressControl("option", name)
}

export async function advanceSteps(stepCount: number): Promise<void> {
  for (let index = 0; index < stepCount; index++) await pressButton(/^Next: /)
}
