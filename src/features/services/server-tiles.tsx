import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { ReactElement } from "react";

import { bankFormatsResource } from "@/api/resources/bank-formats";
import { matchesResource } from "@/api/resources/matches";
import {
  type CurrencyRate,
  isRateStale,
  ratesResource,
} from "@/api/resources/rates";
import { describeCondition } from "@/components/weather/describe-condition";
import { useCurrentTime } from "@/hooks/use-current-time";
import { usePreviewResource } from "@/hooks/use-preview-resource";
import { useReaderWeather } from "@/hooks/use-reader-weather";
import { useResource } from "@/hooks/use-resource";
import { useSelectedSudanState } from "@/hooks/use-selected-sudan-state";
import { useSetting } from "@/hooks/use-settings";
import { formatDecimal, formatTemperature } from "@/i18n/format-number";
import { formatElapsedTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";

import { ServiceTile } from "./service-tile";

function describeRate(rate: CurrencyRate, now: number): string {
  const text = translate("services.hub.rate", {
    name: rate.code === "USD" ? translate("services.hub.dollar") : rate.nameAr,
    rate: formatDecimal(rate.sell),
  });
  return isRateStale(rate, now)
    ? `${text} (${formatElapsedTime(rate.updatedAt, now)})`
    : text;
}

/** Shows the sell rate of each foreign currency in the converter. */
export function CurrencyTile(): ReactElement {
  const now = useCurrentTime();
  const rates = usePreviewResource(ratesResource)?.items ?? [];
  const codes = [
    useSetting("sourceCurrencyCode"),
    useSetting("targetCurrencyCode"),
  ];
  const summary = codes
    .filter((code) => code !== "SDG")
    .flatMap((code) => rates.find((rate) => rate.code === code) ?? [])
    .map((rate) => describeRate(rate, now))
    .join(" · ");

  return (
    <ServiceTile
      routeName="Currency"
      icon="banknote"
      accent="green"
      title={translate("services.currency.title")}
      summary={summary || translate("services.hub.currency")}
    />
  );
}

export function WeatherTile(): ReactElement {
  const { nameAr } = useSelectedSudanState();
  const report = useReaderWeather();

  return (
    <ServiceTile
      routeName="Weather"
      icon="sun"
      accent="amber"
      title={translate("services.weather.title")}
      summary={
        report
          ? `${nameAr} ${formatTemperature(report.tempC)} · ${describeCondition(report.condition).label}`
          : translate("services.hub.weather")
      }
    />
  );
}

export function MatchesTile(): ReactElement {
  const now = useCurrentTime();
  const count = usePreviewResource(matchesResource)?.items.filter(
    ({ status, kickoff }) =>
      status !== "postponed" && differenceInCalendarDays(kickoff, now) === 0,
  ).length;

  return (
    <ServiceTile
      routeName="Matches"
      icon="trophy"
      accent="orange"
      title={translate("services.matches.title")}
      summary={
        count
          ? translate("services.hub.matchesToday", { count })
          : translate("services.hub.matches")
      }
    />
  );
}

export function BbanTile(): ReactElement {
  // Stored even under data saver, so that the converter works offline.
  useResource(bankFormatsResource);

  return (
    <ServiceTile
      routeName="Bban"
      icon="landmark"
      accent="teal"
      title={translate("services.bban.title")}
      summary={translate("services.hub.bban")}
    />
  );
}
