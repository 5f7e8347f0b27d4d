import { calculatePrayerTimes, findNextPrayer } from "@/lib/prayer-times";
import { getZonedDateTime } from "@/lib/time-zones";

import { DIASPORA_CITIES } from "../diaspora-cities";
import reference from "./diaspora-prayer-times.json";

const HOUR_MS = 3_600_000;
const TIME_NAMES = ["fajr", "sunrise", "dhuhr", "asr", "maghrib", "isha"];

function findCity(cityId) {
  return DIASPORA_CITIES.find(({ id }) => id === cityId);
}

function parseMinutes(time) {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * 60 + minutes;
}

it.each(reference.cases)(
  "calculates %s on %s within a minute of %s",
  (cityId, isoDate, expectedTimes) => {
    const times = calculatePrayerTimes(findCity(cityId), isoDate);

    const differences = expectedTimes
      .split(" ")
      .map((expectedTime, index) =>
        Math.abs(
          parseMinutes(times[TIME_NAMES[index]]) - parseMinutes(expectedTime),
        ),
      );
    expect(Math.max(...differences)).toBeLessThanOrEqual(1);
  },
);

it("finds the previous day's isha when it begins after midnight", () => {
  const now = Date.parse("2027-06-22T00:01:00+02:00");

  expect(findNextPrayer(findCity("amsterdam"), now)).toMatchObject({
    name: "isha",
    isoDate: "2027-06-21",
  });
});

it("starts the day at the city's midnight", () => {
  const now = Date.parse("2027-01-11T06:00:00+11:00");

  expect(findNextPrayer(findCity("sydney"), now)).toMatchObject({
    name: "dhuhr",
    isoDate: "2027-01-11",
  });
});

it.each([...new Set(DIASPORA_CITIES.map(({ timezone }) => timezone))])(
  "agrees with Intl on the time in %s through 2037",
  (timeZone) => {
    const format = new Intl.DateTimeFormat("sv", {
      timeZone,
      dateStyle: "short",
      timeStyle: "short",
    });
    const times = Array.from(
      { length: 260 },
      (_, index) => Date.UTC(2038, 0, 1) - (index * 401 + 1) * HOUR_MS,
    );

    expect(
      times.map((time) =>
        Object.values(getZonedDateTime(timeZone, time)).join(" "),
      ),
    ).toEqual(times.map((time) => format.format(time)));
  },
);

it.each([
  ["2027-04-29T21:59:00Z", "23:59"],
  ["2027-04-29T22:00:00Z", "01:00"],
])("changes Cairo's offset on the minute: %s is %s", (instant, timeOfDay) => {
  expect(getZonedDateTime("Africa/Cairo", Date.parse(instant))).toMatchObject({
    timeOfDay,
  });
});
