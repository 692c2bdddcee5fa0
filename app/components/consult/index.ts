export { ConsultationCard } from "./ConsultationCard"
export { ConsultMessageRow } from "./ConsultMessageRow"
export { MeetingCard } from "./MeetingCard"
export { CONSULT_TOPICS, TOPIC_APPEARANCE } from "./topics"
