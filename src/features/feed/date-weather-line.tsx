import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { describeCondition } from "@/components/weather/describe-condition";
import { useToday } from "@/hooks/use-current-time";
import { useReaderWeather } from "@/hooks/use-reader-weather";
import { useRuntime } from "@/hooks/use-runtime";
import { useSelectedSudanState } from "@/hooks/use-selected-sudan-state";
import { formatHijriDate } from "@/i18n/format-calendar";
import { formatTemperature } from "@/i18n/format-number";
import { formatInstant } from "@/i18n/format-time";
import { getDateFields } from "@/lib/calendar-date";
import { convertGregorianToHijri } from "@/lib/hijri-date";

function WeatherSummary(): ReactElement | null {
  const { nameAr } = useSelectedSudanState();
  const report = useReaderWeather();
  if (!report) return null;

  const { iconProps, label } = describeCondition(report.condition);
  const temperature = formatTemperature(report.tempC);
  return (
    <View
      accessible
      aria-label={`${nameAr} ${temperature}، ${label}`}
      className="flex-1 flex-row items-center justify-end gap-1"
    >
      <Icon {...iconProps} size={15} />
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        className="shrink"
      >
        {nameAr}
      </Text>
      <Text variant="captionBold">{temperature}</Text>
    </View>
  );
}

/** Today in both calendars, and the weather in the reader's state. */
export function DateWeatherLine({
  hasTwoLines,
}: {
  hasTwoLines: boolean;
}): ReactElement {
  const { availableFeatures } = useRuntime();
  const today = useToday();
  const hijriDate = convertGregorianToHijri(getDateFields(today));

  return (
    <View className="flex-row items-start gap-2">
      <Text
        variant="caption"
        color="muted"
        numberOfLines={hasTwoLines ? 2 : 1}
        className="shrink"
      >
        <Text variant="captionBold">{formatInstant(today, "EEEE d MMMM")}</Text>
        {hijriDate && (hasTwoLines ? "\n" : " · ") + formatHijriDate(hijriDate)}
      </Text>
      {availableFeatures.weather && <WeatherSummary />}
    </View>
  );
}
