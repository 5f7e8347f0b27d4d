import type { DateFields } from "./calendar-date";
import { DAY_MS } from "./durations";
import HIJRI_MONTHS from "./generated/hijri-months.json";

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

/** An epoch day counts the days since 1970-01-01. */
interface Calendar {
  /** month may be 13, for the next year's first. NaN outside the table. */
  getMonthStart(year: number, month: number): number;
  getDate(epochDay: number): DateFields;
}

const CALENDARS: Record<CalendarName, Calendar> = {
  gregorian: {
    // Date.UTC would read the years 0 to 99 as 1900 to 1999.
    getMonthStart: (year, month) =>
      new Date(0).setUTCFullYear(year, month - 1) / DAY_MS,
    getDate(epochDay) {
      const date = new Date(epochDay * DAY_MS);
      return {
        year: date.getUTCFullYear(),
        month: date.getUTCMonth() + 1,
        day: date.getUTCDate(),
      };
    },
  },
  hijri: {
    getMonthStart(year, month) {
      const { firstYear, monthStarts } = HIJRI_MONTHS;
      return monthStarts[(year - firstYear) * 12 + month - 1] ?? NaN;
    },
    getDate(epochDay) {
      const { firstYear, monthStarts } = HIJRI_MONTHS;
      const index = monthStarts.findLastIndex((start) => start <= epochDay);
      return {
        year: firstYear + Math.floor(index / 12),
        month: (index % 12) + 1,
        day: epochDay - monthStarts[index]! + 1,
      };
    },
  },
};

function getEpochDay(
  calendarName: CalendarName,
  { year, month, day }: DateFields,
): number {
  return CALENDARS[calendarName].getMonthStart(year, month) + day - 1;
}

/** NaN for a Hijri year outside DATE_RANGES. */
export function countDaysInMonth(
  calendarName: CalendarName,
  { year, month }: Omit<DateFields, "day">,
): number {
  const { getMonthStart } = CALENDARS[calendarName];
  return getMonthStart(year, month + 1) - getMonthStart(year, month);
}

function isSupportedDate(
  calendarName: CalendarName,
  fields: DateFields,
): boolean {
  const { year, month, day } = fields;
  if (![year, month, day].every(Number.isInteger)) return false;
  if (month < 1 || month > 12) return false;
  if (day < 1 || day > countDaysInMonth(calendarName, fields)) return false;

  const { first, last } = DATE_RANGES[calendarName];
  const epochDay = getEpochDay(calendarName, fields);
  return (
    epochDay >= getEpochDay(calendarName, first) &&
    epochDay <= getEpochDay(calendarName, last)
  );
}

function convertDate(
  fields: DateFields,
  source: CalendarName,
  target: CalendarName,
): DateFields | null {
  return isSupportedDate(source, fields)
    ? CALENDARS[target].getDate(getEpochDay(source, fields))
    : null;
}

/** The Umm al-Qura date, or null if date is invalid or outside DATE_RANGES. */
export function convertGregorianToHijri(date: DateFields): DateFields | null {
  return convertDate(date, "gregorian", "hijri");
}

/** The Gregorian date, or null if date is invalid or outside DATE_RANGES. */
export function convertHijriToGregorian(date: DateFields): DateFields | null {
  return convertDate(date, "hijri", "gregorian");
}
