import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { ar } from "date-fns/locale/ar";

import { translate } from "./translate";

/** An ISO 8601 datetime, epoch milliseconds or a Date. */
type Instant = string | number | Date;

const MAX_RELATIVE_DAYS = 7;
/** An instant this far ahead is a clock error, and a later one a future date. */
const MAX_CLOCK_SKEW_MINUTES = 60;

/** Formats instant in the phone's time zone with a date-fns pattern. */
export function formatInstant(instant: Instant, pattern: string): string {
  return format(instant, pattern, { locale: ar });
}

export function formatDate(instant: Instant): string {
  return formatInstant(instant, "d MMMM yyyy");
}

export function formatClockTime(instant: Instant): string {
  return formatInstant(instant, "h:mm a");
}

/** The clock time, preceded by the day unless that is today. */
export function formatUpdateTime(instant: Instant, now: number): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return formatClockTime(instant);
  const day =
    dayCount === 1 ? translate("time.yesterday") : formatDate(instant);
  return `${day}، ${formatClockTime(instant)}`;
}

function formatAgo(unit: "minutes" | "hours" | "days", count: number): string {
  return translate("time.ago", {
    duration: translate(`time.${unit}`, { count }),
  });
}

/** A relative time up to 7 days, and the date before or after that range. */
export function formatElapsedTime(instant: Instant, now: number): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < -MAX_CLOCK_SKEW_MINUTES) return formatDate(instant);
  if (minuteCount < 1) return translate("time.now");
  if (minuteCount < 60) return formatAgo("minutes", minuteCount);

  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 24) return formatAgo("hours", hourCount);

  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount <= 1) return translate("time.yesterday");
  return dayCount <= MAX_RELATIVE_DAYS
    ? formatAgo("days", dayCount)
    : formatDate(instant);
}
