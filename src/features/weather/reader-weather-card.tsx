import type { ReactElement } from "react";
import { View } from "react-native";

import type { WeatherReport } from "@/api/resources/weather";
import { StatePickerButton } from "@/components/preferences/state-picker-button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { describeCondition } from "@/components/weather/describe-condition";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatTemperature } from "@/i18n/format-number";
import { formatElapsedTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { ACCENT_BACKGROUND_CLASSES } from "@/theme/accents";

import { ForecastDays } from "./forecast-days";

const TEMPERATURE_STYLE = { fontSize: 52, lineHeight: 84 };

export function ReaderWeatherCard({
  report,
}: {
  report?: WeatherReport;
}): ReactElement {
  const now = useCurrentTime();
  if (!report) {
    return (
      <View className="gap-3 rounded-card bg-slate-container p-4">
        <StatePickerButton />
        <Text color="on-slate">{translate("services.weather.noReport")}</Text>
      </View>
    );
  }

  const { icon, accent, label } = describeCondition(report.condition);
  const color = `on-${accent}` as const;
  return (
    <Card testID="reader-weather">
      <View className={`gap-2 p-4 ${ACCENT_BACKGROUND_CLASSES[accent]}`}>
        <StatePickerButton />
        <View accessible className="flex-row items-center gap-3 pe-3">
          <View className="flex-1">
            <Text variant="display" color={color} style={TEMPERATURE_STYLE}>
              {formatTemperature(report.tempC)}
            </Text>
            <Text variant="value" color={color}>
              {label}
            </Text>
            <Text variant="caption" color={color}>
              {translate("services.weather.updated", {
                time: formatElapsedTime(report.updatedAt, now),
              })}
            </Text>
          </View>
          <Icon icon={icon} color={color} size={96} strokeWidth={1.25} />
        </View>
      </View>
      <View className="p-3">
        <ForecastDays forecast={report.forecast} isLarge />
      </View>
    </Card>
  );
}
