import { CalculationMethod, Coordinates, Madhab, PrayerTimes } from "adhan";

import {
  addDays,
  createLocalNoon,
  getSudanDate,
  SUDAN_UTC_OFFSET_MS,
} from "./calendar-date";
import { MINUTE_MS } from "./durations";

export const PRAYER_NAMES = [
  "fajr",
  "dhuhr",
  "asr",
  "maghrib",
  "isha",
] as const;

export type PrayerName = (typeof PRAYER_NAMES)[number];

interface PrayerLocation {
  lat: number;
  lng: number;
  timezone: string;
}

export interface NextPrayer {
  name: PrayerName;
  isoDate: string;
  /** HH:mm in Sudan. */
  time: string;
  /** 0 during the minute in which the prayer begins. */
  remainingMinutes: number;
}

const SUDAN_TIME_ZONE = "Africa/Khartoum";

function calculateInstants(
  { lat, lng, timezone }: PrayerLocation,
  isoDate: string,
): Record<PrayerName, Date> {
  if (timezone !== SUDAN_TIME_ZONE) {
    throw new RangeError(
      `timezone must be ${SUDAN_TIME_ZONE}, received ${timezone}`,
    );
  }
  const parameters = CalculationMethod.Egyptian();
  parameters.madhab = Madhab.Shafi;
  // adhan reads the local year, month and day from the date, so pass local noon.
  return new PrayerTimes(
    new Coordinates(lat, lng),
    createLocalNoon(isoDate),
    parameters,
  );
}

function formatSudanTime(instant: Date): string {
  return new Date(instant.getTime() + SUDAN_UTC_OFFSET_MS)
    .toISOString()
    .slice(11, 16);
}

/** The five times of isoDate as HH:mm in Sudan, in any device time zone. */
export function calculatePrayerTimes(
  location: PrayerLocation,
  isoDate: string,
): Record<PrayerName, string> {
  const instants = calculateInstants(location, isoDate);
  return {
    fajr: formatSudanTime(instants.fajr),
    dhuhr: formatSudanTime(instants.dhuhr),
    asr: formatSudanTime(instants.asr),
    maghrib: formatSudanTime(instants.maghrib),
    isha: formatSudanTime(instants.isha),
  };
}

/** After isha, the next prayer is the following day's fajr. */
export function findNextPrayer(
  location: PrayerLocation,
  now: number,
): NextPrayer {
  const minuteStart = now - (now % MINUTE_MS);
  const today = getSudanDate(now);
  const todayInstants = calculateInstants(location, today);
  const nameToday = PRAYER_NAMES.find(
    (name) => todayInstants[name].getTime() >= minuteStart,
  );

  const name = nameToday ?? "fajr";
  const isoDate = nameToday ? today : addDays(today, 1);
  const instant = calculateInstants(location, isoDate)[name];
  return {
    name,
    isoDate,
    time: formatSudanTime(instant),
    remainingMinutes: (instant.getTime() - minuteStart) / MINUTE_MS,
  };
}
