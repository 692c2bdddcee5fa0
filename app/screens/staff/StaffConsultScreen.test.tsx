import { screen } from "@testing-library/react-native"
import { addDays } from "date-fns/addDays"

import { formatDateTime } from "@/utils/formatDate"
import { createStaffFakeApi } from "@dev/fakeApi/routes/staff"
import { fillField, pressButton } from "@dev/testing/interactions"
import { renderApp } from "@dev/testing/renderApp"

const SCHEDULE_ROUTE = "POST /staff/consults/:id/schedule"
const PREFERRED_SLOT = addDays(new Date(), 2).toISOString()

async function submitMeeting(meetingLink: string) {
  const fakeApi = createStaffFakeApi()
  const { id: consultationId } = fakeApi.consults.addConsultation({
    topic: "protocol",
    mode: "meeting",
    question: "Can we go through the assay?",
    preferredSlots: [PREFERRED_SLOT],
  })
  await renderApp({ fakeApi, initialRoute: { name: "StaffConsult", params: { consultationId } } })
  await pressButton("Schedule a meeting")
  await pressButton(formatDateTime(PREFERRED_SLOT))
  await fillField("Meeting link", meetingLink)
  await pressButton("Confirm meeting")
  return fakeApi
}

describe("StaffConsultScreen", () => {
  it("schedules a meeting at a preferred time", async () => {
    const meetingLink = "https://meet.example.org/room"

    const fakeApi = await submitMeeting(meetingLink)
    await screen.findByText("Meeting scheduled")

    expect(fakeApi.getRequests(SCHEDULE_ROUTE)[0].body).toEqual({
      meetingAt: PREFERRED_SLOT,
      meetingLink,
    })
  })

  it("refuses a link without https", async () => {
    const fakeApi = await submitMeeting("meet.example.org/room")

    expect(await screen.findByText("Enter a full link that starts with https://")).toBeOnTheScreen()
    expect(fakeApi.getRequests(SCHEDULE_ROUTE)).toEqual([])
  })
})
