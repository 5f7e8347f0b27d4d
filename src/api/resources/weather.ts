import { z } from "zod/v3";

import { HOUR_MS, MINUTE_MS } from "@/lib/durations";

import { createListResource } from "../content-api/endpoint";
import {
  datetimeSchema,
  numberSchema,
  regionCodeSchema,
  textSchema,
} from "../field-schemas";

const MAX_CURRENT_AGE_MS = 12 * HOUR_MS;

const forecastDaySchema = z.object({
  date: z.string().date(),
  minC: numberSchema,
  maxC: numberSchema,
  condition: textSchema,
});

const weatherReportSchema = z.object({
  stateCode: regionCodeSchema,
  tempC: numberSchema,
  condition: textSchema,
  forecast: z.array(forecastDaySchema),
  updatedAt: datetimeSchema,
});

export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type WeatherReport = z.infer<typeof weatherReportSchema>;

export const weatherResource = createListResource(weatherReportSchema, {
  path: "/weather",
  staleTimeMs: 30 * MINUTE_MS,
});

/** A stale temperature may be shown only together with its age. */
export function isReportStale(report: WeatherReport, now: number): boolean {
  return now - Date.parse(report.updatedAt) > MAX_CURRENT_AGE_MS;
}
