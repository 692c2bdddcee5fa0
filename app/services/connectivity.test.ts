import { createFakeApi } from "@dev/fakeApi"

import { monitorConnectivity, OFFLINE_PROBE_INTERVAL_MS } from "./connectivity"

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** Starts a monitor, runs its first probe and returns the listener of its results. */
async function runFirstProbe() {
  const onResult = jest.fn()
  void monitorConnectivity(onResult).probeServer()
  await jest.advanceTimersByTimeAsync(0)
  return onResult
}

it("reports offline when a captive portal answers the probe", async () => {
  createFakeApi().on("GET /health", () => "<html>Campus Wi-Fi</html>")

  const onResult = await runFirstProbe()

  expect(onResult.mock.calls).toEqual([[false]])
})

it("detects a recovered server without a network change", async () => {
  const fakeApi = createFakeApi()
  fakeApi.failRoute("GET /health")
  const onResult = await runFirstProbe()

  fakeApi.restoreRoute("GET /health")
  await jest.advanceTimersByTimeAsync(2 * OFFLINE_PROBE_INTERVAL_MS)

  expect(onResult.mock.calls).toEqual([[false], [true]])
})
