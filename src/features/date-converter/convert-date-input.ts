import { translate } from "@/i18n/translate";
import type { DateFields } from "@/lib/calendar-date";
import {
  type CalendarName,
  convertGregorianToHijri,
  convertHijriToGregorian,
  countDaysInMonth,
  DATE_RANGES,
} from "@/lib/hijri-date";
import { normalizeDigits } from "@/lib/normalize-digits";

import { formatCalendarDate, MONTH_NAMES } from "./format-calendar-date";

export interface DateInput {
  calendarName: CalendarName;
  dayText: string;
  month: number;
  yearText: string;
}

/** One day in both calendars. */
export type EquivalentDates = Record<CalendarName, DateFields>;

export function createDateInput(
  calendarName: CalendarName,
  { year, month, day }: DateFields,
): DateInput {
  return { calendarName, dayText: String(day), month, yearText: String(year) };
}

export function findEquivalentDates(
  calendarName: CalendarName,
  date: DateFields,
): EquivalentDates | null {
  if (calendarName === "gregorian") {
    const hijri = convertGregorianToHijri(date);
    return hijri && { gregorian: date, hijri };
  }
  const gregorian = convertHijriToGregorian(date);
  return gregorian && { gregorian, hijri: date };
}

/** «ذو القعدة» becomes «ذي القعدة» after a preposition. */
function inflectGenitive(monthName: string): string {
  return monthName.replace(/^ذو /, "ذي ");
}

/** Names the limit that an unconvertible date exceeds. */
function describeLimit(calendarName: CalendarName, date: DateFields): string {
  const { first, last } = DATE_RANGES[calendarName];
  const isYearInRange = date.year >= first.year && date.year <= last.year;
  const dayCount = countDaysInMonth(calendarName, date);
  if (isYearInRange && (date.day < 1 || date.day > dayCount)) {
    return translate("services.dates.dayNotInMonth", {
      month: inflectGenitive(MONTH_NAMES[calendarName][date.month - 1]!),
      year: date.year,
      dayCount,
    });
  }
  return translate("services.dates.outOfRange", {
    first: formatCalendarDate(calendarName, first),
    last: formatCalendarDate(calendarName, last),
  });
}

function normalizeField(text: string): string {
  return normalizeDigits(text).replace(/\s/g, "");
}

/** The result has neither dates nor error while a field is empty. */
export function convertDateInput({
  calendarName,
  dayText,
  month,
  yearText,
}: DateInput): { dates?: EquivalentDates; error?: string } {
  const day = normalizeField(dayText);
  const year = normalizeField(yearText);
  if (/\D/.test(day + year)) {
    return { error: translate("services.dates.notDigits") };
  }
  if (!day || !year) return {};

  const date = { year: Number(year), month, day: Number(day) };
  const dates = findEquivalentDates(calendarName, date);
  return dates ? { dates } : { error: describeLimit(calendarName, date) };
}
