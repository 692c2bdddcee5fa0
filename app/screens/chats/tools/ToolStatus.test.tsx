import { act, render, screen } from "@testing-library/react-native"

import type { ToolCall } from "@/services/api"

import { ToolStatus } from "./ToolStatus"

const RUNNING_CALL: ToolCall = {
  id: "call-1",
  messageId: "answer-1",
  tool: "dock_ligand",
  title: "Ligand docking",
  input: {},
  inputRows: [],
  status: "running",
  outputSummary: "",
  method: "",
  startedAt: "2027-01-02T09:00:00Z",
  durationMs: 0,
}

afterEach(() => jest.useRealTimers())

it("counts a running tool's seconds from its start time", () => {
  jest.useFakeTimers({ now: new Date("2027-01-02T09:00:10Z") })
  render(<ToolStatus call={RUNNING_CALL} />)

  act(() => jest.advanceTimersByTime(2000))

  expect(screen.getByText("Running 12 s")).toBeOnTheScreen()
})

it("counts from zero when the device clock is an hour ahead of the server's", () => {
  jest.useFakeTimers({ now: new Date("2027-01-02T10:00:00Z") })
  render(<ToolStatus call={RUNNING_CALL} />)

  act(() => jest.advanceTimersByTime(2000))

  expect(screen.getByText("Running 2 s")).toBeOnTheScreen()
})
