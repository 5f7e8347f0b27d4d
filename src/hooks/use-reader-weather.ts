import {
  isReportStale,
  type WeatherReport,
  weatherResource,
} from "@/api/resources/weather";

import { useCurrentTime } from "./use-current-time";
import { usePreviewResource } from "./use-preview-resource";
import { useSelectedSudanState } from "./use-selected-sudan-state";

/** The report for the reader's state, unless it is missing or stale. */
export function useReaderWeather(): WeatherReport | undefined {
  const now = useCurrentTime();
  const { code } = useSelectedSudanState();
  return usePreviewResource(weatherResource)?.items.find(
    (report) => report.stateCode === code && !isReportStale(report, now),
  );
}
