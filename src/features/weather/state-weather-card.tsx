import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { isReportStale, type WeatherReport } from "@/api/resources/weather";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { describeCondition } from "@/components/weather/describe-condition";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatTemperature } from "@/i18n/format-number";
import { formatElapsedTime } from "@/i18n/format-time";

import { ForecastDays } from "./forecast-days";

interface StateWeatherCardProps {
  stateName: string;
  report: WeatherReport;
}

export const StateWeatherCard = memo(function StateWeatherCard({
  stateName,
  report,
}: StateWeatherCardProps): ReactElement {
  const now = useCurrentTime();
  const { icon, accent, label } = describeCondition(report.condition);

  return (
    <Card className="gap-2 px-3.5 py-2.5">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={icon} accent={accent} />
        <View className="flex-1">
          <Text variant="label">{stateName}</Text>
          <Text variant="caption" color="muted">
            {isReportStale(report, now)
              ? `${label} · ${formatElapsedTime(report.updatedAt, now)}`
              : label}
          </Text>
        </View>
        <Text variant="value">{formatTemperature(report.tempC)}</Text>
      </View>
      <View className="h-px bg-border" />
      <ForecastDays forecast={report.forecast} />
    </Card>
  );
});
