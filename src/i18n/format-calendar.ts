import { createLocalNoon, type DateFields, addDays } from "@/lib/calendar-date";

import { formatClockTime, formatInstant } from "./format-time";
import { HIJRI_MONTH_NAMES } from "./strings/services-dates";
import { translate } from "./translate";

export function formatHijriDate({ year, month, day }: DateFields): string {
  return translate("services.dates.hijriDate", {
    day,
    month: HIJRI_MONTH_NAMES[month - 1]!,
    year,
  });
}

/** Formats HH:mm as a 12-hour time, without converting between time zones. */
export function formatTimeOfDay(time: string): string {
  return formatClockTime(new Date(`2001-01-01T${time}:00`));
}

/** "Today", "tomorrow" or "yesterday", else isoDate in a date-fns pattern. */
export function formatRelativeDay(
  isoDate: string,
  today: string,
  pattern: string,
): string {
  if (isoDate === today) return translate("time.today");
  if (isoDate === addDays(today, 1)) return translate("time.tomorrow");
  if (isoDate === addDays(today, -1)) return translate("time.yesterday");
  return formatInstant(createLocalNoon(isoDate), pattern);
}
