import { act, screen } from "@testing-library/react-native"

import { pressButton } from "@dev/testing/interactions"
import { getCurrentRoute, renderApp } from "@dev/testing/renderApp"

const orderPush = {
  title: "FW-1038 accepted",
  body: "Work starts today.",
  data: { orderId: "order-1" },
}

it("opens the order from the banner of a foreground push", async () => {
  const { device } = await renderApp({ initialTab: "Me" })

  await act(async () => device.notifications.receivePush(orderPush))
  await pressButton(/FW-1038 accepted/)

  expect(getCurrentRoute()).toEqual({ name: "OrderDetail", params: orderPush.data })
  expect(screen.queryByText(orderPush.title)).toBeNull()
})

it("refetches the visible orders on a push", async () => {
  const { device, fakeApi } = await renderApp({ initialTab: "Lab" })
  await screen.findByText("No orders yet")
  const initialRequestCount = fakeApi.getRequests("GET /orders").length

  await act(async () => device.notifications.receivePush(orderPush))

  expect(fakeApi.getRequests("GET /orders")).toHaveLength(initialRequestCount + 1)
})

it.each([
  [{ consultationId: "consultation-1" }, "ConsultThread"],
  [{ orderId: "order-1" }, "OrderDetail"],
  [{}, "Me"],
])("after a tap on a notification with %j, shows %s", async (data, expectedRoute) => {
  const { device } = await renderApp({ initialTab: "Me" })

  await act(async () => device.notifications.tapPush({ ...orderPush, data }))

  expect(getCurrentRoute().name).toBe(expectedRoute)
})

it("does not ask for permission at start-up", async () => {
  const { device } = await renderApp({ initialTab: "Lab" })

  await screen.findByText("No orders yet")

  expect(device.notifications.permission).toBe("undetermined")
})
