import type { OrderStatus, TimelineEntry } from "./orderTypes"

export interface TimelineStage {
  status: OrderStatus
  state: "done" | "current" | "upcoming"
  /** When the order reached the status; null for an upcoming stage. */
  at: string | null
  /** The stage's entries that have a note. */
  notes: TimelineEntry[]
}

/** The statuses of an order that is not cancelled, in order. */
export const PROGRESS_STATUSES: OrderStatus[] = [
  "submitted",
  "accepted",
  "in_progress",
  "shipped",
  "completed",
]

/** Returns the statuses after `status`: none for a completed or cancelled order. */
export function getUpcomingStatuses(status: OrderStatus): OrderStatus[] {
  if (status === "cancelled") return []
  return PROGRESS_STATUSES.slice(PROGRESS_STATUSES.indexOf(status) + 1)
}

/** Groups `timeline` by status and appends the stages that are still to come. */
export function buildTimelineStages(timeline: TimelineEntry[]): TimelineStage[] {
  const stages: TimelineStage[] = []
  for (const entry of timeline) {
    if (stages.at(-1)?.status !== entry.status) {
      stages.push({ status: entry.status, state: "done", at: entry.at, notes: [] })
    }
    if (entry.note) stages.at(-1)?.notes.push(entry)
  }

  const lastStage = stages.at(-1)
  if (!lastStage) return []
  for (const status of getUpcomingStatuses(lastStage.status)) {
    lastStage.state = "current"
    stages.push({ status, state: "upcoming", at: null, notes: [] })
  }
  return stages
}
