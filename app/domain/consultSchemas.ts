import { differenceInHours } from "date-fns/differenceInHours"
import { isFuture } from "date-fns/isFuture"
import { z } from "zod"

import type { Attachment, ConsultMode, ConsultTopic } from "@/services/api"

import { createIssue, createTextSchema } from "./textSchema"

export const MAX_CONSULT_TEXT_LENGTH = 4000
export const MEETING_LEAD_HOURS = 24

const hasLeadTime = (slot: string) => differenceInHours(slot, Date.now()) >= MEETING_LEAD_HOURS

export const consultSchema = z
  .object({
    topic: z.custom<ConsultTopic>(),
    mode: z.custom<ConsultMode>(),
    question: createTextSchema(MAX_CONSULT_TEXT_LENGTH, "experts.errors.textTooLong").min(
      1,
      createIssue("experts.errors.questionRequired"),
    ),
    attachments: z.custom<Attachment[]>(),
    /** ISO timestamps. They stay in the draft, unchecked and unsent, while `mode` is "message". */
    preferredSlots: z.array(z.string()),
  })
  .refine(({ mode, preferredSlots }) => mode === "message" || preferredSlots.every(isFuture), {
    path: ["preferredSlots"],
    ...createIssue("experts.errors.slotInPast"),
  })
  .refine(({ mode, preferredSlots }) => mode === "message" || preferredSlots.some(hasLeadTime), {
    path: ["preferredSlots"],
    ...createIssue("experts.errors.slotTooSoon"),
  })

export const meetingSchema = z.object({
  meetingAt: z.string().refine(isFuture, createIssue("staff.meeting.timeRequired")),
  meetingLink: z
    .string()
    .trim()
    .regex(/^https:\/\/[^\s/]\S*$/i, createIssue("staff.meeting.linkNotHttps")),
})

export type ConsultValues = z.infer<typeof consultSchema>
