import { addMinutes } from "date-fns/addMinutes"

import { consultSchema, type ConsultValues, meetingSchema } from "./consultSchemas"

const DAY_MINUTES = 24 * 60
const createSlot = (minuteOffset: number) => addMinutes(Date.now(), minuteOffset).toISOString()

function getFirstError(overrides: Partial<ConsultValues>) {
  const values = {
    topic: "protocol",
    mode: "message",
    question: "Why?",
    attachments: [],
    preferredSlots: [],
  }
  return consultSchema.safeParse({ ...values, ...overrides }).error?.issues[0].message
}

describe("consultSchema", () => {
  it.each([
    [[], "experts.errors.slotTooSoon"],
    [[DAY_MINUTES - 1], "experts.errors.slotTooSoon"],
    [[-1, 2 * DAY_MINUTES], "experts.errors.slotInPast"],
    [[120, DAY_MINUTES + 1], undefined],
  ])("for meeting slots %j minutes ahead reports %s", (minuteOffsets, expectedError) => {
    expect(getFirstError({ mode: "meeting", preferredSlots: minuteOffsets.map(createSlot) })).toBe(
      expectedError,
    )
  })

  it("ignores the slots of a written consultation", () => {
    expect(getFirstError({ preferredSlots: [createSlot(-1)] })).toBeUndefined()
  })

  it.each([
    [4000, undefined],
    [4001, "experts.errors.textTooLong"],
  ])("for a question of %i emoji reports %s", (length, expectedError) => {
    expect(getFirstError({ question: "🧬".repeat(length) })).toBe(expectedError)
  })
})

describe("meetingSchema", () => {
  function listErrors(minuteOffset: number, meetingLink: string) {
    const { error } = meetingSchema.safeParse({ meetingAt: createSlot(minuteOffset), meetingLink })
    return error?.issues.map(({ message }) => message) ?? []
  }

  it("accepts a future time with an https link", () => {
    expect(listErrors(60, "https://meet.example.org")).toEqual([])
  })

  it("rejects a past time", () => {
    expect(listErrors(-1, "https://meet.example.org")).toEqual(["staff.meeting.timeRequired"])
  })

  it.each(["", "meet.example.org", "http://meet.example.org", "https://"])(
    "rejects the link %j",
    (meetingLink) => {
      expect(listErrors(60, meetingLink)).toEqual(["staff.meeting.linkNotHttps"])
    },
  )
})
