import {
  type Calendar,
  CalendarDate,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  toCalendar,
} from "@internationalized/date";

import type { DateFields } from "./calendar-date";

export type CalendarName = "gregorian" | "hijri";

export const DATE_RANGES: Record<
  CalendarName,
  { first: DateFields; last: DateFields }
> = {
  gregorian: {
    first: { year: 1900, month: 1, day: 1 },
    last: { year: 2077, month: 12, day: 31 },
  },
  hijri: {
    first: { year: 1317, month: 8, day: 29 },
    last: { year: 1501, month: 2, day: 15 },
  },
};

const CALENDARS: Record<CalendarName, Calendar> = {
  gregorian: new GregorianCalendar(),
  hijri: new IslamicUmalquraCalendar(),
};

function createDate(
  calendarName: CalendarName,
  { year, month, day }: DateFields,
): CalendarDate {
  return new CalendarDate(CALENDARS[calendarName], year, month, day);
}

export function countDaysInMonth(
  calendarName: CalendarName,
  { year, month }: Omit<DateFields, "day">,
): number {
  return CALENDARS[calendarName].getDaysInMonth(
    createDate(calendarName, { year, month, day: 1 }),
  );
}

// CalendarDate clamps an invalid field silently, so each is checked first.
function isSupportedDate(
  calendarName: CalendarName,
  fields: DateFields,
): boolean {
  const { year, month, day } = fields;
  if (![year, month, day].every(Number.isInteger)) return false;
  if (month < 1 || month > 12) return false;
  if (day < 1 || day > countDaysInMonth(calendarName, fields)) return false;

  const { first, last } = DATE_RANGES[calendarName];
  const date = createDate(calendarName, fields);
  return (
    date.compare(createDate(calendarName, first)) >= 0 &&
    date.compare(createDate(calendarName, last)) <= 0
  );
}

function convertDate(
  fields: DateFields,
  source: CalendarName,
  target: CalendarName,
): DateFields | null {
  if (!isSupportedDate(source, fields)) return null;
  const { year, month, day } = toCalendar(
    createDate(source, fields),
    CALENDARS[target],
  );
  return { year, month, day };
}

/** The Umm al-Qura date, or null if date is invalid or outside DATE_RANGES. */
export function convertGregorianToHijri(date: DateFields): DateFields | null {
  return convertDate(date, "gregorian", "hijri");
}

/** The Gregorian date, or null if date is invalid or outside DATE_RANGES. */
export function convertHijriToGregorian(date: DateFields): DateFields | null {
  return convertDate(date, "hijri", "gregorian");
}
