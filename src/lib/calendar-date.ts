import { DAY_MS } from "./durations";

/** A day of the Gregorian or the Hijri calendar. month starts at 1. */
export interface DateFields {
  year: number;
  month: number;
  day: number;
}

export function addDays(isoDate: string, dayCount: number): string {
  const date = new Date(Date.parse(isoDate) + dayCount * DAY_MS);
  return date.toISOString().slice(0, 10);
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
