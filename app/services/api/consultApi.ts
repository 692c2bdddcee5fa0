import { pagedApi } from "./pagedApi"

const CONSULTATION_LIST_TAG = { type: "Consultations", id: "LIST" } as const

function listChangedTags(_result: unknown, _error: unknown, { id }: { id: string }) {
  return [CONSULTATION_LIST_TAG, { type: "Consultations", id } as const]
}

/** Narrows invalidation, so one consultation's change leaves the others cached for offline use. */
export const consultApi = pagedApi.enhanceEndpoints({
  endpoints: {
    consultationPages: { providesTags: [CONSULTATION_LIST_TAG] },
    getConsultation: { providesTags: (_result, _error, { id }) => [{ type: "Consultations", id }] },
    createConsultation: {
      invalidatesTags: (result) => (result ? [CONSULTATION_LIST_TAG, "Points"] : []),
    },
    replyToConsultation: { invalidatesTags: listChangedTags },
    closeConsultation: { invalidatesTags: listChangedTags },
    scheduleMeeting: { invalidatesTags: listChangedTags },
  },
})
