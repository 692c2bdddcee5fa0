import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { formatDistanceStrict } from "date-fns/formatDistanceStrict"
import { isSameYear } from "date-fns/isSameYear"
import { enUS } from "date-fns/locale/en-US"
import { zhCN } from "date-fns/locale/zh-CN"
import { parseISO } from "date-fns/parseISO"

import { getLanguage, i18n } from "@/i18n"

/** A Date, epoch milliseconds, an ISO timestamp, or a calendar date (2027-01-09) in local time. */
export type DateInput = Date | number | string

const locales = { en: enUS, zh: zhCN }

const patterns = {
  en: { date: "MMM d, yyyy", monthAndDay: "MMM d" },
  zh: { date: "yyyy年M月d日", monthAndDay: "M月d日" },
}

export function parseDate(input: DateInput): Date {
  return typeof input === "string" ? parseISO(input) : new Date(input)
}

/** Formats `input` with a date-fns `pattern`, in the interface language and the phone's zone. */
export function formatDatePattern(input: DateInput, pattern: string): string {
  return format(parseDate(input), pattern, { locale: locales[getLanguage()] })
}

/** "09:41" */
export function formatTime(input: DateInput): string {
  return formatDatePattern(input, "HH:mm")
}

/** "Jan 9, 2027" */
export function formatDate(input: DateInput): string {
  return formatDatePattern(input, patterns[getLanguage()].date)
}

/** "Jan 4", with the year when it differs from that of `now`. */
export function formatShortDate(input: DateInput, now = new Date()): string {
  return isSameYear(parseDate(input), now)
    ? formatDatePattern(input, patterns[getLanguage()].monthAndDay)
    : formatDate(input)
}

/** "Today", "Yesterday", "Tomorrow" or a short date. */
export function formatDay(input: DateInput, now = new Date()): string {
  switch (differenceInCalendarDays(parseDate(input), now)) {
    case -1:
      return i18n.t("common.dates.yesterday")
    case 0:
      return i18n.t("common.dates.today")
    case 1:
      return i18n.t("common.dates.tomorrow")
    default:
      return formatShortDate(input, now)
  }
}

/** "Today, 09:41" or "Jan 12, 14:00". */
export function formatDateTime(input: DateInput, now = new Date()): string {
  return i18n.t("common.dates.dayAndTime", { day: formatDay(input, now), time: formatTime(input) })
}

/** The timestamp of a list row: "09:41" today, then "Yesterday", "Thu" and "Jan 4". */
export function formatListTime(input: DateInput, now = new Date()): string {
  const elapsedDays = differenceInCalendarDays(now, parseDate(input))
  if (elapsedDays === 0) return formatTime(input)
  if (elapsedDays > 1 && elapsedDays < 7) return formatDatePattern(input, "EEE")
  return formatDay(input, now)
}

/** "in 3 days" or "2 hours ago". */
export function formatRelativeTime(input: DateInput, now = new Date()): string {
  const date = parseDate(input)
  // The Chinese suffix of date-fns for the future means "within", so `addSuffix` is not used.
  const distance = formatDistanceStrict(date, now, { locale: locales[getLanguage()] })
  return i18n.t(date > now ? "common.dates.future" : "common.dates.past", { distance })
}
