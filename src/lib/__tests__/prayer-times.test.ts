import { execFileSync } from "node:child_process";
import path from "node:path";

import { calculatePrayerTimes, findNextPrayer } from "../prayer-times";
// Computed with praytime 3.2.0 (PrayTimes.org), which is independent of adhan.
import reference from "./prayer-times-reference.json";

const KHARTOUM = { lat: 15.55177, lng: 32.53241, timezone: "Africa/Khartoum" };

function parseMinutes(time) {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * 60 + minutes;
}

describe.each([
  ["Africa/Khartoum", 120],
  ["America/Toronto", -300],
  ["Australia/Sydney", 660],
])("on a device in %s", (timeZone, expectedOffsetMinutes) => {
  let output;

  beforeAll(() => {
    output = JSON.parse(
      execFileSync(
        process.execPath,
        ["--import", "tsx", path.join(__dirname, "print-prayer-times.ts")],
        { env: { ...process.env, TZ: timeZone }, encoding: "utf8" },
      ),
    );
  });

  it("runs in that time zone", () => {
    expect(output.januaryOffsetMinutes).toBe(expectedOffsetMinutes);
  });

  it("stays within a minute of every reference time", () => {
    const differences = reference.cases.flatMap(({ expected }, index) =>
      Object.keys(expected).map((name) =>
        Math.abs(
          parseMinutes(output.times[index][name]) -
            parseMinutes(expected[name]),
        ),
      ),
    );

    expect(Math.max(...differences)).toBeLessThanOrEqual(1);
  });

  it("starts the day at Sudan's midnight", () => {
    expect(output.prayerAfterMidnight).toMatchObject({
      name: "fajr",
      isoDate: "2026-01-01",
    });
  });
});

it("rejects a time zone whose offset is unknown", () => {
  expect(() =>
    calculatePrayerTimes({ ...KHARTOUM, timezone: "Asia/Tokyo" }, "2026-01-01"),
  ).toThrow("received Asia/Tokyo");
});

it.each([
  ["14:08:00", "asr", "2027-01-10", 63],
  ["15:10:59", "asr", "2027-01-10", 1],
  ["15:11:59", "asr", "2027-01-10", 0],
  ["15:12:00", "maghrib", "2027-01-10", 143],
  ["23:00:00", "fajr", "2027-01-11", 357],
])(
  "at %s the next prayer is %s of %s, in %d minutes",
  (time, name, isoDate, remainingMinutes) => {
    const now = Date.parse(`2027-01-10T${time}+02:00`);

    expect(findNextPrayer(KHARTOUM, now)).toMatchObject({
      name,
      isoDate,
      remainingMinutes,
    });
  },
);
