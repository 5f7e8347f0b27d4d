import type { ReactElement } from "react";
import { View } from "react-native";

import type { ForecastDay } from "@/api/resources/weather";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { describeCondition } from "@/components/weather/describe-condition";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatRelativeDay } from "@/i18n/format-calendar";
import { formatTemperature } from "@/i18n/format-number";
import { translate } from "@/i18n/translate";
import { getSudanDate } from "@/lib/calendar-date";

const FORECAST_DAY_COUNT = 3;

interface ForecastColumnProps {
  forecastDay: ForecastDay;
  today: string;
  isLarge: boolean;
}

function ForecastColumn({
  forecastDay,
  today,
  isLarge,
}: ForecastColumnProps): ReactElement {
  const { icon, accent, label } = describeCondition(forecastDay.condition);
  const day = formatRelativeDay(forecastDay.date, today, "EEEE");
  const max = formatTemperature(forecastDay.maxC);
  const min = formatTemperature(forecastDay.minC);

  return (
    <View
      accessible
      aria-label={translate("services.weather.forecastDay", {
        day,
        condition: label,
        max,
        min,
      })}
      className="flex-1 gap-0.5"
    >
      <Text
        variant={isLarge ? "bodyBold" : "caption"}
        color="subtle"
        align="center"
      >
        {day}
      </Text>
      {isLarge && (
        <View className="gap-0.5 pt-1">
          <View className="items-center">
            <Icon icon={icon} color={`on-${accent}`} size={28} />
          </View>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
        {!isLarge && <Icon icon={icon} color={`on-${accent}`} size={18} />}
        <Text variant="bodyBold">{max}</Text>
        <Text color="muted">{min}</Text>
      </View>
    </View>
  );
}

interface ForecastDaysProps {
  forecast: ForecastDay[];
  isLarge?: boolean;
}

/** Up to three days from Sudan's today. A cached forecast may have none left. */
export function ForecastDays({
  forecast,
  isLarge = false,
}: ForecastDaysProps): ReactElement {
  const today = getSudanDate(useCurrentTime());
  const upcomingDays = forecast
    .filter(({ date }) => date >= today)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
    .slice(0, FORECAST_DAY_COUNT);

  if (upcomingDays.length === 0) {
    return (
      <Text variant="caption" color="muted" align="center">
        {translate("services.weather.noForecast")}
      </Text>
    );
  }
  return (
    <View className="flex-row gap-1">
      {upcomingDays.map((forecastDay, index) => (
        <ForecastColumn
          key={index}
          forecastDay={forecastDay}
          today={today}
          isLarge={isLarge}
        />
      ))}
    </View>
  );
}
