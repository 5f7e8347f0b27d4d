import {
  isReportStale,
  type WeatherReport,
  weatherResource,
} from "@/api/resources/weather";

import { useCurrentTime } from "./use-current-time";
import { usePreviewResource } from "./use-preview-resource";
import { useReaderState } from "./use-reader-state";

/** The report for the reader's state, unless it is missing or stale. */
export function useReaderWeather(): WeatherReport | undefined {
  const now = useCurrentTime();
  const { code } = useReaderState();
  return usePreviewResource(weatherResource)?.items.find(
    (report) => report.stateCode === code && !isReportStale(report, now),
  );
}
