import type { Page } from "@playwright/test"
import { addHours } from "date-fns/addHours"

import { expect, openApp, openTab, pickDate, tapButton, test } from "./support"
import { MEETING_LINK } from "./support/consults"
import { openQueueItem } from "./support/staff"

async function fillMeetingRequest(page: Page, hourOffset: number) {
  await openTab(page, "Experts")
  await tapButton(page, "Diagnose a result")
  await openTab(page, "Meeting")
  await page.getByRole("textbox", { name: "Question" }).fill("The protein is in the pellet.")
  await pickDate(page, "Preferred time 1", addHours(Date.now(), hourOffset))
}

test("acceptance 8: a meeting slot 2 hours ahead shows the 24-hour rule", async ({
  page,
  researcher,
}) => {
  await openApp(page, researcher)

  await fillMeetingRequest(page, 2)

  await expect(page.getByRole("alert")).toHaveText(
    "Pick at least one time 24 hours or more from now.",
  )
  await expect(page.getByRole("button", { name: "Request meeting" })).toBeDisabled()
})

test("a meeting goes from requested to scheduled to closed", async ({
  page,
  secondPage: staffPage,
  researcher,
  staff,
}) => {
  // Without a name, the queue shows the e-mail address, which is unique to this test.
  await researcher.api.patch("/account", { displayName: "" })
  await openApp(page, researcher)
  await fillMeetingRequest(page, 48)
  await tapButton(page, "Request meeting")
  await expect(page.getByText("Meeting requested")).toBeVisible()

  await openApp(staffPage, staff)
  await staffPage.getByRole("tab", { name: "Consultations" }).tap()
  await openQueueItem(staffPage, researcher.user.email)
  await tapButton(staffPage, "Schedule a meeting")
  await pickDate(staffPage, "Meeting time", addHours(Date.now(), 50))
  await staffPage.getByRole("textbox", { name: "Meeting link" }).fill(MEETING_LINK)
  await tapButton(staffPage, "Confirm meeting")
  await expect(page.getByRole("button", { name: "Join meeting" })).toBeVisible()

  await tapButton(page, "Close")
  await tapButton(page, "Close it")
  await expect(page.getByText("This consultation is closed")).toBeVisible()
})
