import { formatHijriDate } from "@/i18n/format-calendar";
import { formatDate, formatInstant } from "@/i18n/format-time";
import { HIJRI_MONTH_NAMES } from "@/i18n/strings/services-dates";
import { translate } from "@/i18n/translate";
import type { DateFields } from "@/lib/calendar-date";
import type { CalendarName } from "@/lib/hijri-date";

export const MONTH_NAMES: Record<CalendarName, string[]> = {
  gregorian: Array.from({ length: 12 }, (_, monthIndex) =>
    formatInstant(new Date(2001, monthIndex, 15), "MMMM"),
  ),
  hijri: HIJRI_MONTH_NAMES,
};

function createNoon({ year, month, day }: DateFields): Date {
  return new Date(year, month - 1, day, 12);
}

export function formatWeekday(gregorianDate: DateFields): string {
  return formatInstant(createNoon(gregorianDate), "EEEE");
}

export function formatCalendarDate(
  calendarName: CalendarName,
  date: DateFields,
): string {
  if (calendarName === "hijri") return formatHijriDate(date);
  return translate("services.dates.gregorianDate", {
    date: formatDate(createNoon(date)),
  });
}
