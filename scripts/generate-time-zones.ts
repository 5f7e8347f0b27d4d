import { writeFileSync } from "node:fs";
import path from "node:path";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../src/lib/durations";
import {
  type OffsetTable,
  SUDAN_TIME_ZONE,
  TABLE_START_TIME,
} from "../src/lib/time-zones";
import { DIASPORA_CITIES } from "../src/regions/diaspora-cities";

const TABLE_END_TIME = Date.UTC(2038, 0, 1);
// No zone has two transitions within this interval.
const SCAN_INTERVAL_MS = 7 * DAY_MS;

function createOffsetReader(timeZone: string): (time: number) => number {
  // Swedish dates are written in ISO 8601 order.
  const format = new Intl.DateTimeFormat("sv", {
    timeZone,
    dateStyle: "short",
    timeStyle: "short",
  });
  return (time) => (Date.parse(`${format.format(time)}Z`) - time) / MINUTE_MS;
}

function buildZoneOffsets(timeZone: string): OffsetTable[string] {
  const readOffset = createOffsetReader(timeZone);
  const offsets = [readOffset(TABLE_START_TIME)];
  const durations: number[] = [];
  let periodStart = TABLE_START_TIME;
  let time = TABLE_START_TIME;

  while (time < TABLE_END_TIME) {
    const offset = readOffset(time);
    if (readOffset(time + SCAN_INTERVAL_MS) === offset) {
      time += SCAN_INTERVAL_MS;
      continue;
    }
    while (readOffset(time) === offset) time += HOUR_MS;
    durations.push((time - periodStart) / HOUR_MS);
    offsets.push(readOffset(time));
    periodStart = time;
  }

  const isAlternating = offsets.every(
    (offset, index) => offset === offsets[index % 2],
  );
  return { offsets: isAlternating ? offsets.slice(0, 2) : offsets, durations };
}

const timeZones = new Set([
  SUDAN_TIME_ZONE,
  ...DIASPORA_CITIES.map((city) => city.timezone),
]);
const json = JSON.stringify(
  Object.fromEntries(
    [...timeZones].map((timeZone) => [timeZone, buildZoneOffsets(timeZone)]),
  ),
);
writeFileSync(
  path.join(__dirname, "../src/lib/generated/time-zone-offsets.json"),
  json,
);
console.log(`${json.length} bytes, from tzdata ${process.versions.tz}`);
