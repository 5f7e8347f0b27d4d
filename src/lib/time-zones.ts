import { HOUR_MS, MINUTE_MS } from "./durations";
import generatedTable from "./generated/time-zone-offsets.json";

/**
 * By zone, the periods from TABLE_START_TIME through 2037. Period n lasts
 * durations[n] hours and is offsets[n % offsets.length] minutes ahead of UTC.
 * The last period has no duration.
 */
export type OffsetTable = Record<
  string,
  { offsets: number[]; durations: number[] }
>;

export const TABLE_START_TIME = Date.UTC(2025, 0, 1);
export const SUDAN_TIME_ZONE = "Africa/Khartoum";

// Old phones have outdated zone rules, so the app bundles its own.
const OFFSET_TABLE: OffsetTable = generatedTable;

function getUtcOffsetMs(timezone: string, time: number): number {
  const zone = OFFSET_TABLE[timezone];
  if (!zone) {
    throw new RangeError(
      `timezone must be in the offset table, received ${timezone}`,
    );
  }
  let periodIndex = 0;
  let periodEnd = TABLE_START_TIME;
  for (const durationHours of zone.durations) {
    periodEnd += durationHours * HOUR_MS;
    if (time < periodEnd) break;
    periodIndex += 1;
  }
  return zone.offsets[periodIndex % zone.offsets.length]! * MINUTE_MS;
}

/** The yyyy-MM-dd date and HH:mm time that clocks in timezone show at time. */
export function getZonedDateTime(
  timezone: string,
  time: number,
): { isoDate: string; timeOfDay: string } {
  const text = new Date(time + getUtcOffsetMs(timezone, time)).toISOString();
  return { isoDate: text.slice(0, 10), timeOfDay: text.slice(11, 16) };
}
