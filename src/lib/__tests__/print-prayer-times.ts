// prayer-times.test.ts runs this in a child process, to control TZ.
import { calculatePrayerTimes, findNextPrayer } from "../prayer-times";
import reference from "./prayer-times-reference.json";

const timezone = "Africa/Khartoum";
const khartoum = { lat: 15.55177, lng: 32.53241, timezone };
const sudanMidnight = Date.parse("2026-01-01T00:00:00+02:00");

process.stdout.write(
  JSON.stringify({
    januaryOffsetMinutes: -new Date(sudanMidnight).getTimezoneOffset(),
    prayerAfterMidnight: findNextPrayer(khartoum, sudanMidnight),
    times: reference.cases.map(({ lat, lng, date }) =>
      calculatePrayerTimes({ lat, lng, timezone }, date),
    ),
  }),
);
