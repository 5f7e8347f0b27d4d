import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { describeCondition } from "@/components/weather/describe-condition";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useSelectedSudanState } from "@/hooks/use-selected-sudan-state";
import { useReaderWeather } from "@/hooks/use-reader-weather";
import { formatTemperature } from "@/i18n/format-number";
import { formatInstant } from "@/i18n/format-time";

// In a narrower header, the weekday would push the month out of the line.
const MIN_WEEKDAY_WINDOW_WIDTH = 380;

export function DateWeatherLine(): ReactElement {
  const { width } = useWindowDimensions();
  const hasWeekday = width >= MIN_WEEKDAY_WINDOW_WIDTH;
  const now = useCurrentTime();
  const date = formatInstant(now, hasWeekday ? "EEEE d MMMM" : "d MMMM");
  const { nameAr } = useSelectedSudanState();
  const report = useReaderWeather();
  const weather = report && {
    ...describeCondition(report.condition),
    temperature: formatTemperature(report.tempC),
  };

  return (
    <View
      accessible
      aria-label={
        weather
          ? `${date}، ${nameAr} ${weather.temperature}، ${weather.label}`
          : date
      }
      className="flex-row items-center gap-1"
    >
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        className="shrink"
      >
        {date}
      </Text>
      {weather && (
        <>
          <Icon icon={weather.icon} color={`on-${weather.accent}`} size={14} />
          <Text variant="captionBold" color="subtle">
            {weather.temperature}
          </Text>
        </>
      )}
    </View>
  );
}
