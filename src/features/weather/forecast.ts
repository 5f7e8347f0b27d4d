import type { ForecastDay, WeatherReport } from "@/api/resources/weather";
import { describeCondition } from "@/components/weather/describe-condition";
import { formatRelativeDay } from "@/i18n/format-calendar";
import { formatTemperature } from "@/i18n/format-number";
import { translate } from "@/i18n/translate";

const FORECAST_DAY_COUNT = 3;
const MAXIMUM_LABEL = translate("services.weather.maximum");
export const MINIMUM_LABEL = translate("services.weather.minimum");

export interface ForecastColumn {
  isoDate: string;
  name: string;
}

/** The first three forecast days from today. A stored forecast may have none left. */
export function listForecastColumns(
  reports: WeatherReport[],
  today: string,
): ForecastColumn[] {
  const dates = reports.flatMap(({ forecast }) =>
    forecast.map(({ date }) => date).filter((date) => date >= today),
  );
  return [...new Set(dates)]
    .sort()
    .slice(0, FORECAST_DAY_COUNT)
    .map((isoDate) => ({
      isoDate,
      name: formatRelativeDay(isoDate, today, "EEEE"),
    }));
}

export function findForecastDay(
  { forecast }: WeatherReport,
  { isoDate }: ForecastColumn,
): ForecastDay | undefined {
  return forecast.find(({ date }) => date === isoDate);
}

/** What a screen reader announces for one day. */
export function describeForecastDay(name: string, day: ForecastDay): string {
  return [
    name,
    describeCondition(day.condition).label,
    `${MAXIMUM_LABEL} ${formatTemperature(day.maxC)}`,
    `${MINIMUM_LABEL} ${formatTemperature(day.minC)}`,
  ].join("، ");
}
