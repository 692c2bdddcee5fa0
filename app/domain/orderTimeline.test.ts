import { buildTimelineStages, PROGRESS_STATUSES } from "./orderTimeline"
import type { OrderStatus } from "./orderTypes"

const createEntry = (status: OrderStatus, note = "") => ({
  status,
  note,
  at: "2027-01-04T10:12:00Z",
})

function getStates(statuses: OrderStatus[]) {
  return buildTimelineStages(statuses.map((status) => createEntry(status))).map(
    ({ state }) => state,
  )
}

describe("buildTimelineStages", () => {
  it("appends the stages that are still to come", () => {
    expect(getStates(["submitted", "accepted"])).toEqual([
      "done",
      "current",
      "upcoming",
      "upcoming",
      "upcoming",
    ])
  })

  it("has no upcoming stage after a cancellation", () => {
    expect(getStates(["submitted", "cancelled"])).toEqual(["done", "done"])
  })

  it("marks every stage of a completed order as done", () => {
    expect(getStates(PROGRESS_STATUSES)).toEqual(Array(5).fill("done"))
  })

  it("groups a note without a status change under its stage", () => {
    const notes = [
      createEntry("accepted", "Quote sent."),
      createEntry("accepted", "Oligos ordered."),
    ]

    expect(buildTimelineStages([createEntry("submitted"), ...notes])[1].notes).toEqual(notes)
  })
})
