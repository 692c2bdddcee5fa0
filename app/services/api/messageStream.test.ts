import { createFakeApi } from "@dev/fakeApi"
import { createParagraph } from "@dev/fakeApi/routes/chats"

import { STREAM_TIMING, subscribeToMessage } from "./messageStream"

const STREAM_ROUTE = "GET /messages/:id/stream"
const { idleTimeoutMs, minReconnectDelayMs, progressIntervalMs } = STREAM_TIMING

function subscribe() {
  const fakeApi = createFakeApi()
  const listener = { onProgress: jest.fn(), onFinish: jest.fn(), onRefusal: jest.fn() }
  return {
    fakeApi,
    listener,
    stream: fakeApi.chats.getStream("answer-1"),
    unsubscribe: subscribeToMessage("answer-1", listener),
    getReply: () => listener.onProgress.mock.lastCall?.[0],
    countConnections: () => fakeApi.getRequests(STREAM_ROUTE).length,
  }
}

/** Advances by `delayMs`, then far enough for a connection to open and report its progress. */
const advanceClock = (delayMs = 0) =>
  jest.advanceTimersByTimeAsync(delayMs + 2 * progressIntervalMs)

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  jest.clearAllTimers()
  jest.useRealTimers()
})

it("reports a burst of tokens as one update", async () => {
  const { stream, listener, getReply } = subscribe()

  for (const text of ["It ", "is ", "basic"]) stream.sendEvent("token", { text })
  await advanceClock()

  expect(listener.onProgress).toHaveBeenCalledTimes(1)
  expect(getReply().openText).toBe("It is basic")
})

it("replaces the open text with its block", async () => {
  const { stream, getReply } = subscribe()

  stream.sendEvent("token", { text: "It is basic" })
  stream.sendEvent("block", createParagraph("It is basic."))
  await advanceClock()

  expect(getReply()).toMatchObject({ openText: "", blocks: [createParagraph("It is basic.")] })
})

it("replaces a tool call that has the same id", async () => {
  const { stream, getReply } = subscribe()

  stream.sendEvent("toolcall", { id: "call-1", status: "running" })
  stream.sendEvent("toolcall", { id: "call-1", status: "ok" })
  await advanceClock()

  expect(getReply().toolCalls).toEqual([{ id: "call-1", status: "ok" }])
})

it("does not repeat replayed text after a dropped connection", async () => {
  const { stream, getReply } = subscribe()
  stream.sendEvent("token", { text: "It is " })
  await advanceClock()

  stream.dropConnections()
  stream.sendEvent("token", { text: "basic" })
  await advanceClock(minReconnectDelayMs)

  expect(getReply().openText).toBe("It is basic")
})

it("keeps the last text and reports that it is reconnecting", async () => {
  const { fakeApi, stream, getReply } = subscribe()
  stream.sendEvent("token", { text: "It is " })
  await advanceClock()

  fakeApi.isReachable = false
  stream.dropConnections()
  await advanceClock(minReconnectDelayMs)

  expect(getReply()).toMatchObject({ openText: "It is ", isReconnecting: true })
})

it("reconnects after the idle timeout", async () => {
  const { countConnections } = subscribe()

  await advanceClock(idleTimeoutMs + minReconnectDelayMs)

  expect(countConnections()).toBe(2)
})

it("keeps a connection that receives heartbeats", async () => {
  const { stream, countConnections } = subscribe()

  await advanceClock(idleTimeoutMs * 0.75)
  stream.sendEvent("heartbeat", {})
  await advanceClock(idleTimeoutMs * 0.75)

  expect(countConnections()).toBe(1)
})

it("doubles the delay after each server error", async () => {
  const { fakeApi, countConnections } = subscribe()
  fakeApi.failRoute(STREAM_ROUTE)

  await advanceClock((1 + 2 + 4) * minReconnectDelayMs)

  expect(countConnections()).toBe(4)
})

it("does not reconnect after a 404", async () => {
  const { fakeApi, listener, countConnections } = subscribe()
  fakeApi.refuseRoute(STREAM_ROUTE, { status: 404, message: "This no longer exists." })

  await advanceClock(2 * idleTimeoutMs)

  expect(listener.onRefusal).toHaveBeenCalledTimes(1)
  expect(countConnections()).toBe(1)
})

it.each(["done", "failed"])("ends at the %s event", async (eventName) => {
  const { stream, listener, countConnections } = subscribe()

  stream.sendEvent(eventName, { pointsBalance: 97 })
  await advanceClock(2 * idleTimeoutMs)

  expect(listener.onFinish.mock.calls).toEqual([[{ pointsBalance: 97 }]])
  expect(countConnections()).toBe(1)
})

it("reports nothing after unsubscribing", async () => {
  const { stream, listener, unsubscribe } = subscribe()
  await advanceClock()

  stream.sendEvent("token", { text: "It" })
  unsubscribe()
  await advanceClock(2 * idleTimeoutMs)

  expect(listener.onProgress).not.toHaveBeenCalled()
})
