import { AppState } from "react-native"
import { act, screen } from "@testing-library/react-native"

import { api } from "@/services/api"
import { createFakeApi } from "@dev/fakeApi"
import { createPointsEntry } from "@dev/fakeApi/routes/account"
import { pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

// These tests use the points ledger as the list. The fake API's pages hold 30 items.
const initialRoute = { name: "Points" } as const

const createEntry = (delta: number) => createPointsEntry({ id: `entry-${delta}`, delta })
const listDeltas = () => screen.getAllByText(/^\+\d+$/).map(({ children }) => Number(children[0]))

function createLedgerApi(entryCount: number) {
  const fakeApi = createFakeApi()
  fakeApi.account.pointsEntries = Array.from({ length: entryCount }, (_, index) =>
    createEntry(index + 1),
  )
  return fakeApi
}

async function returnToForeground() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener)
  const subscriptions = jest.mocked(AppState.addEventListener).mock.results
  const isSubscribed = (_: unknown, index: number) =>
    subscriptions[index].value.remove.mock.calls.length === 0
  await act(async () => listeners.filter(isSubscribed).forEach((listener) => listener("active")))
}

it("shows a skeleton until the first page arrives", async () => {
  const fakeApi = createLedgerApi(1)
  const releaseRequests = fakeApi.delayRoute("GET /points")
  await renderApp({ fakeApi, initialRoute })
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen()

  releaseRequests()

  expect(await screen.findByText("+1")).toBeOnTheScreen()
})

it("shows the empty state", async () => {
  await renderApp({ fakeApi: createLedgerApi(0), initialRoute })

  expect(await screen.findByText("No usage yet")).toBeOnTheScreen()
})

it("loads after an error through Retry", async () => {
  const fakeApi = createLedgerApi(1)
  fakeApi.failRoute("GET /points")
  await renderApp({ fakeApi, initialRoute })
  await screen.findByText("The server had a problem.")

  fakeApi.restoreRoute("GET /points")
  await pressButton("Retry")

  expect(await screen.findByText("+1")).toBeOnTheScreen()
})

it("lists each item once when an invalidation shifts the loaded pages", async () => {
  const { fakeApi, store } = await renderApp({ fakeApi: createLedgerApi(35), initialRoute })
  await pressButton("Load more")
  await screen.findByText("+35")

  fakeApi.account.pointsEntries.unshift(createEntry(99))
  await act(async () => store.dispatch(api.util.invalidateTags(["Points"])))
  await screen.findByText("+99")

  expect(listDeltas()).toEqual(fakeApi.account.pointsEntries.map(({ delta }) => delta))
})

it("keeps its items and says so when a refetch fails", async () => {
  const { fakeApi, store } = await renderApp({ fakeApi: createLedgerApi(1), initialRoute })
  await screen.findByText("+1")

  fakeApi.failRoute("GET /points")
  await act(async () => store.dispatch(api.util.invalidateTags(["Points"])))

  expect(await screen.findByText("Couldn’t refresh")).toBeOnTheScreen()
  expect(listDeltas()).toEqual([1])
})

it("shows the persisted items after an offline restart", async () => {
  const { restartApp } = await renderApp({ fakeApi: createLedgerApi(2), initialRoute })
  await screen.findByText("+1")

  await restartApp({ initialRoute, isOnline: false })

  expect(screen.getByText(/Showing what was saved/)).toBeOnTheScreen()
  expect(listDeltas()).toEqual([1, 2])
})

it("refreshes a persisted list on reconnection and continues paging", async () => {
  const { fakeApi, restartApp, setOnline } = await renderApp({
    fakeApi: createLedgerApi(35),
    initialRoute,
  })
  await screen.findByText("+1")
  await restartApp({ initialRoute, isOnline: false })
  fakeApi.account.pointsEntries.unshift(createEntry(99))

  await setOnline(true)
  await screen.findByText("+99")
  await pressButton("Load more")
  await screen.findByText("+35")

  expect(listDeltas()).toEqual(fakeApi.account.pointsEntries.map(({ delta }) => delta))
})

it("says that nothing is cached when a request finds the server unreachable", async () => {
  const { fakeApi } = await renderApp({ initialTab: "Me" })
  fakeApi.isReachable = false

  await pressButton(/See usage/)

  expect(await screen.findByText("Not saved on this phone")).toBeOnTheScreen()
})

it("refetches when the app returns to the foreground", async () => {
  const { fakeApi } = await renderApp({ fakeApi: createLedgerApi(1), initialRoute })
  await screen.findByText("+1")
  fakeApi.account.pointsEntries.unshift(createEntry(99))

  await returnToForeground()

  expect(await screen.findByText("+99")).toBeOnTheScreen()
})

it("stays cached through a reconnection and a return to the foreground while it is closed", async () => {
  const { setOnline } = await renderApp({ fakeApi: createLedgerApi(2), initialRoute })
  await screen.findByText("+1")
  await pressButton("Back")

  await setOnline(false)
  await setOnline(true)
  await setOnline(false)
  await returnToForeground()
  await pressButton(/See usage/)

  expect(listDeltas()).toEqual([1, 2])
})
