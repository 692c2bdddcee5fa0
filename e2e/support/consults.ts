import { addDays } from "date-fns/addDays"
import { startOfHour } from "date-fns/startOfHour"

import type { Consultation, NewConsultation } from "@/services/api"

import type { Account } from "./accounts"

export const MEETING_LINK = "https://meet.example.org/foldwell"

export const createSlot = (dayOffset: number) =>
  startOfHour(addDays(Date.now(), dayOffset)).toISOString()

/** Creates a meeting request unless `overrides` says otherwise. */
export function createConsultation(
  { api }: Account,
  overrides: Partial<NewConsultation> = {},
): Promise<Consultation> {
  return api.post("/consults", {
    topic: "troubleshooting",
    mode: "meeting",
    question: "Most of the protein ends up in the pellet after induction at 37 °C.",
    preferredSlots: overrides.mode === "message" ? [] : [createSlot(3), createSlot(4)],
    ...overrides,
  })
}
