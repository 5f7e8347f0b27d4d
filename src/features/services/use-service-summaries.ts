import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { type Match, matchesResource } from "@/api/resources/matches";
import {
  type CurrencyRate,
  isRateStale,
  ratesResource,
} from "@/api/resources/rates";
import type { WeatherReport } from "@/api/resources/weather";
import { describeCondition } from "@/components/weather/describe-condition";
import { useCurrentTime } from "@/hooks/use-current-time";
import { usePreviewResource } from "@/hooks/use-preview-resource";
import { useSelectedSudanState } from "@/hooks/use-selected-sudan-state";
import { useReaderWeather } from "@/hooks/use-reader-weather";
import { formatHijriDate, formatTimeOfDay } from "@/i18n/format-calendar";
import { formatDecimal, formatTemperature } from "@/i18n/format-number";
import { formatElapsedTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { getDateFields } from "@/lib/calendar-date";
import { convertGregorianToHijri } from "@/lib/hijri-date";
import { findNextPrayer } from "@/lib/prayer-times";
import type { SudanState } from "@/regions/regions";

type ServiceSummaries = Record<
  "currency" | "prayers" | "weather" | "matches" | "dates",
  string
>;

function summarizeRates(rates: CurrencyRate[], now: number): string {
  const dollar = rates.find((rate) => rate.code === "USD");
  if (!dollar) return translate("services.hub.currency");
  const summary = translate("services.hub.dollarRate", {
    rate: formatDecimal(dollar.sell),
  });
  return isRateStale(dollar, now)
    ? `${summary} · ${formatElapsedTime(dollar.updatedAt, now)}`
    : summary;
}

function summarizePrayers(state: SudanState, now: number): string {
  const { name, time } = findNextPrayer(state, now);
  return `${translate(`services.prayers.names.${name}`)} ${formatTimeOfDay(time)}`;
}

function summarizeWeather(state: SudanState, report?: WeatherReport): string {
  if (!report) return translate("services.hub.weather");
  const { label } = describeCondition(report.condition);
  return `${state.nameAr} ${formatTemperature(report.tempC)} · ${label}`;
}

function summarizeMatches(matches: Match[], now: number): string {
  const count = matches.filter(
    ({ status, kickoff }) =>
      status !== "postponed" && differenceInCalendarDays(kickoff, now) === 0,
  ).length;
  return count > 0
    ? translate("services.hub.matchesToday", { count })
    : translate("services.hub.matches");
}

function summarizeDate(now: number): string {
  const hijriDate = convertGregorianToHijri(getDateFields(now));
  return hijriDate
    ? formatHijriDate(hijriDate)
    : translate("services.hub.dates");
}

/** Each tile's live value, or a description when the app has no value. */
export function useServiceSummaries(): ServiceSummaries {
  const now = useCurrentTime();
  const state = useSelectedSudanState();
  const rates = usePreviewResource(ratesResource)?.items ?? [];
  const matches = usePreviewResource(matchesResource)?.items ?? [];
  const report = useReaderWeather();

  return {
    currency: summarizeRates(rates, now),
    prayers: summarizePrayers(state, now),
    weather: summarizeWeather(state, report),
    matches: summarizeMatches(matches, now),
    dates: summarizeDate(now),
  };
}
