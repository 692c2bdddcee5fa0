import type {
  Consultation,
  ConsultationSummary,
  NewConsultation,
  NewConsultMessage,
} from "@/services/api"

import { createPage } from "../createPage"
import { type FakeServer, Refusal } from "../FakeServer"
import { getById } from "../getById"

export function summarizeConsultation(consultation: Consultation): ConsultationSummary {
  const { messages, createdAt } = consultation
  return {
    ...consultation,
    question: messages[0].text,
    needsReply: messages.at(-1)?.authorRole === "user",
    updatedAt: createdAt,
  }
}

function appendMessage(consultation: Consultation, text: string): Consultation {
  const { id, messages } = consultation
  messages.push({
    id: `${id}-${messages.length}`,
    consultationId: id,
    authorRole: "user",
    text,
    createdAt: new Date().toISOString(),
  })
  return consultation
}

export function addConsultRoutes(server: FakeServer) {
  const state = { consultations: [] as Consultation[], addConsultation, getConsultation }

  function addConsultation({ topic, mode, question, preferredSlots = [] }: NewConsultation) {
    const consultation: Consultation = {
      id: `consultation-${state.consultations.length}`,
      ownerId: "user-1",
      topic,
      mode,
      preferredSlots,
      status: "open",
      meetingAt: null,
      meetingLink: null,
      attachmentFileIds: [],
      attachments: [],
      messages: [],
      createdAt: new Date().toISOString(),
    }
    state.consultations.unshift(consultation)
    return appendMessage(consultation, question)
  }

  function getConsultation(consultationId: string): Consultation {
    return getById(state.consultations, consultationId)
  }

  server.on("GET /consults", ({ query }) =>
    createPage(state.consultations.map(summarizeConsultation), query),
  )
  server.on<NewConsultation>("POST /consults", ({ body }) => addConsultation(body))
  server.on("GET /consults/:id", ({ params }) => getConsultation(params.id))
  server.on<NewConsultMessage>("POST /consults/:id/messages", ({ params, body }) => {
    const consultation = getConsultation(params.id)
    if (consultation.status === "closed") throw new Refusal(409, "consultation_closed", "Closed.")
    return appendMessage(consultation, body.text)
  })

  return state
}
