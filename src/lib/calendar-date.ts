import { DAY_MS, MINUTE_MS } from "./durations";

/** A day of the Gregorian or the Hijri calendar. month starts at 1. */
export interface DateFields {
  year: number;
  month: number;
  day: number;
}

/** Old phones still have Africa/Khartoum at UTC+3, so the offset is constant. */
const SUDAN_UTC_OFFSET_MS = 120 * MINUTE_MS;

function formatUtcDate(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

/** The date in Sudan at time, as yyyy-MM-dd, in any device time zone. */
export function getSudanDate(time: number): string {
  return formatUtcDate(time + SUDAN_UTC_OFFSET_MS);
}

export function addDays(isoDate: string, dayCount: number): string {
  return formatUtcDate(Date.parse(isoDate) + dayCount * DAY_MS);
}

/** Noon of isoDate in the device time zone. No clock change skips that hour. */
export function createLocalNoon(isoDate: string): Date {
  return new Date(`${isoDate}T12:00:00`);
}

/** The Gregorian day of instant in the device time zone. */
export function getDateFields(instant: number | Date): DateFields {
  const date = new Date(instant);
  return {
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  };
}
