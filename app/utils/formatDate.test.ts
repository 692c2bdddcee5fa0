import { i18n } from "@/i18n"

import {
  formatDate,
  formatDateTime,
  formatListTime,
  formatRelativeTime,
  parseDate,
} from "./formatDate"

const now = new Date(2027, 0, 9, 10, 0)

it.each([
  [formatListTime, "2027-01-09T00:05", "00:05", "00:05"],
  [formatListTime, "2027-01-08T23:59", "Yesterday", "昨天"],
  [formatListTime, "2027-01-07T12:00", "Thu", "周四"],
  [formatListTime, "2027-01-02T12:00", "Jan 2", "1月2日"],
  [formatListTime, "2026-12-28T12:00", "Dec 28, 2026", "2026年12月28日"],
  [formatDateTime, "2027-01-09T09:41", "Today, 09:41", "今天 09:41"],
  [formatDateTime, "2027-01-10T14:00", "Tomorrow, 14:00", "明天 14:00"],
  [formatRelativeTime, "2027-01-12T10:00", "in 3 days", "3 天后"],
  [formatDate, "2027-01-09", "Jan 9, 2027", "2027年1月9日"],
])("%p formats %s as %s and %s", async (formatInput, input, expectedEnglish, expectedChinese) => {
  expect(formatInput(input, now)).toBe(expectedEnglish)
  await i18n.changeLanguage("zh")
  expect(formatInput(input, now)).toBe(expectedChinese)
})

it("parses a calendar date as local midnight", () => {
  expect(parseDate("2027-01-09")).toEqual(new Date(2027, 0, 9))
})
