import {
  CalculationMethod,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
} from "adhan";

import { addDays, createLocalNoon, getDateFields } from "./calendar-date";
import { MINUTE_MS } from "./durations";
import { convertGregorianToHijri } from "./hijri-date";
import { getZonedDateTime } from "./time-zones";

export const PRAYER_NAMES = [
  "fajr",
  "dhuhr",
  "asr",
  "maghrib",
  "isha",
] as const;

export type PrayerName = (typeof PRAYER_NAMES)[number];
type TimeName = PrayerName | "sunrise";

/** HH:mm at the location. An isha earlier than maghrib begins after midnight. */
export type DayTimes = Record<TimeName, string>;

export interface PrayerLocation {
  lat: number;
  lng: number;
  timezone: string;
  /** DEFAULT_METHOD when absent. */
  method?: Exclude<
    keyof typeof CalculationMethod,
    "Singapore" | "Tehran" | "Other"
  >;
  /** Minutes that replace the method's own adjustment of each listed time. */
  methodAdjustments?: Partial<Record<TimeName, number>>;
  highLatitudeRule?: keyof typeof HighLatitudeRule;
}

export interface NextPrayer {
  name: PrayerName;
  /** The day whose timetable lists it. An isha can begin on the next day. */
  isoDate: string;
  /** HH:mm at the location. */
  time: string;
  /** 0 during the minute in which the prayer begins. */
  remainingMinutes: number;
}

export const DEFAULT_METHOD = "Egyptian";

const RAMADAN = 9;
const UMM_AL_QURA_RAMADAN_ISHA_MINUTES = 120;

function calculateInstants(
  location: PrayerLocation,
  isoDate: string,
): Record<TimeName, Date> {
  const { method = DEFAULT_METHOD, highLatitudeRule } = location;
  // adhan reads the local year, month and day from the date, so pass local noon.
  const date = createLocalNoon(isoDate);
  const parameters = CalculationMethod[method]();
  parameters.madhab = Madhab.Shafi;
  Object.assign(parameters.methodAdjustments, location.methodAdjustments);
  if (highLatitudeRule) {
    parameters.highLatitudeRule = HighLatitudeRule[highLatitudeRule];
  }
  if (
    method === "UmmAlQura" &&
    convertGregorianToHijri(getDateFields(date))?.month === RAMADAN
  ) {
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES;
  }
  return new PrayerTimes(
    new Coordinates(location.lat, location.lng),
    date,
    parameters,
  );
}

function formatLocalTime({ timezone }: PrayerLocation, instant: Date): string {
  return getZonedDateTime(timezone, instant.getTime()).timeOfDay;
}

/** The result does not depend on the time zone of the device. */
export function calculatePrayerTimes(
  location: PrayerLocation,
  isoDate: string,
): DayTimes {
  const instants = calculateInstants(location, isoDate);
  return {
    fajr: formatLocalTime(location, instants.fajr),
    sunrise: formatLocalTime(location, instants.sunrise),
    dhuhr: formatLocalTime(location, instants.dhuhr),
    asr: formatLocalTime(location, instants.asr),
    maghrib: formatLocalTime(location, instants.maghrib),
    isha: formatLocalTime(location, instants.isha),
  };
}

export function findNextPrayer(
  location: PrayerLocation,
  now: number,
): NextPrayer {
  const minuteStart = now - (now % MINUTE_MS);

  function findOnDate(isoDate: string): NextPrayer | undefined {
    const instants = calculateInstants(location, isoDate);
    const name = PRAYER_NAMES.find(
      (prayerName) => instants[prayerName].getTime() >= minuteStart,
    );
    return (
      name && {
        name,
        isoDate,
        time: formatLocalTime(location, instants[name]),
        remainingMinutes: (instants[name].getTime() - minuteStart) / MINUTE_MS,
      }
    );
  }

  const today = getZonedDateTime(location.timezone, now).isoDate;
  const prayer = findOnDate(today);
  if (!prayer) return findOnDate(addDays(today, 1))!;
  // Before fajr, the previous day's isha may still be ahead.
  return (prayer.name === "fajr" && findOnDate(addDays(today, -1))) || prayer;
}
