import { cx } from "class-variance-authority";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ForecastDay, WeatherReport } from "@/api/resources/weather";
import { StatePickerSheet } from "@/components/preferences/state-picker-sheet";
import { Card } from "@/components/ui/card";
import { DropdownButton } from "@/components/ui/dropdown-button";
import { Icon } from "@/components/ui/icon";
import { Span } from "@/components/ui/span";
import { Text } from "@/components/ui/text";
import { describeCondition } from "@/components/weather/describe-condition";
import { useSelectedSudanState } from "@/hooks/use-selected-sudan-state";
import { formatTemperature } from "@/i18n/format-number";
import { translate } from "@/i18n/translate";
import { useIsLargeText, useThemeColors } from "@/theme/theme-provider";

import {
  describeForecastDay,
  findForecastDay,
  listForecastColumns,
} from "./forecast";
import { WeatherIllustration } from "./weather-illustration";

const TEMPERATURE_STYLE = { fontSize: 52, lineHeight: 72 };

function StatePickerButton(): ReactElement {
  const { nameAr } = useSelectedSudanState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="flex-row">
      <DropdownButton
        label={translate("services.state")}
        value={nameAr}
        icon="map-pin"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <StatePickerSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

interface ForecastCellProps {
  name: string;
  day: ForecastDay;
  isFirst: boolean;
}

function ForecastCell({ name, day, isFirst }: ForecastCellProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { iconProps, label } = describeCondition(day.condition);

  return (
    <View
      accessible
      aria-label={describeForecastDay(name, day)}
      className={cx(
        "items-center justify-between gap-x-2 border-border",
        isLargeText ? "mx-4 flex-row py-1.5" : "flex-1 px-1",
        !isFirst && (isLargeText ? "border-t" : "border-s"),
      )}
    >
      <Text
        variant="caption"
        color="muted"
        align={isLargeText ? "start" : "center"}
        className="shrink"
      >
        <Span variant="captionBold" color="foreground">
          {name}
        </Span>
        {` · ${label}`}
      </Text>
      <View className="flex-row items-center gap-1.5 pt-0.5">
        <Icon {...iconProps} size={22} />
        <Text variant="label">{formatTemperature(day.maxC)}</Text>
        <Text color="muted">{formatTemperature(day.minC)}</Text>
      </View>
    </View>
  );
}

interface ReaderWeatherCardProps {
  report?: WeatherReport;
  /** Sudan's date as yyyy-MM-dd. */
  today: string;
}

function Forecast({
  report,
  today,
}: Required<ReaderWeatherCardProps>): ReactElement {
  const isLargeText = useIsLargeText();
  const columns = listForecastColumns([report], today);
  if (columns.length === 0) {
    return (
      <Text variant="caption" color="muted" align="center" className="p-3">
        {translate("services.weather.noForecast")}
      </Text>
    );
  }
  return (
    <View className={isLargeText ? "py-1" : "flex-row py-3"}>
      {columns.map((column, index) => (
        <ForecastCell
          key={column.isoDate}
          name={column.name}
          day={findForecastDay(report, column)!}
          isFirst={index === 0}
        />
      ))}
    </View>
  );
}

export function ReaderWeatherCard({
  report,
  today,
}: ReaderWeatherCardProps): ReactElement {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  const condition = report && describeCondition(report.condition);

  return (
    <Card testID="reader-weather">
      <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
        <LinearGradient
          colors={[colors["sky-top"], colors["sky-bottom"]]}
          style={StyleSheet.absoluteFill}
        />
        <View className="flex-1">
          <StatePickerButton />
          {report && condition ? (
            <View
              accessible
              className="flex-row flex-wrap items-baseline gap-x-2.5"
            >
              <Text variant="display" style={TEMPERATURE_STYLE}>
                {formatTemperature(report.tempC)}
              </Text>
              <Text variant="label" color="on-blue" className="shrink">
                {condition.label}
              </Text>
            </View>
          ) : (
            <Text color="on-blue" className="py-3">
              {translate("services.weather.noReport")}
            </Text>
          )}
        </View>
        {condition && (
          <View className="pe-2">
            <WeatherIllustration
              {...condition.iconProps}
              size={isLargeText ? 72 : 108}
            />
          </View>
        )}
      </View>
      {report && <Forecast report={report} today={today} />}
    </Card>
  );
}
