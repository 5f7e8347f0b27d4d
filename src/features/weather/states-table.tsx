import { cx } from "class-variance-authority";
import { Fragment, type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import type { WeatherReport } from "@/api/resources/weather";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Span } from "@/components/ui/span";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { describeCondition } from "@/components/weather/describe-condition";
import { formatTemperature } from "@/i18n/format-number";
import { translate } from "@/i18n/translate";
import type { ColorToken } from "@/theme/colors";
import { useIsLargeText, useTextScale } from "@/theme/theme-provider";

import {
  describeForecastDay,
  findForecastDay,
  type ForecastColumn,
  MINIMUM_LABEL,
} from "./forecast";

// Sizes at 100% text. The margins are the page's gutter and the row's padding.
const ICON_SIZE = 16;
const ICON_GAP = 3;
const DAY_WIDTH = 48;
const MIN_ONE_LINE_WIDTH = 300;
const HORIZONTAL_MARGINS = 2 * (16 + 14);

interface TableLayout {
  columns: ForecastColumn[];
  dayWidth: number;
  iconSize: number;
  /** The forecast stands under the state's name instead of beside it. */
  isStacked: boolean;
}

function useTableLayout(columns: ForecastColumn[]): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.max(useTextScale() * fontScale, 1);
  const rowWidth = width - HORIZONTAL_MARGINS;
  const isStacked = useIsLargeText() || rowWidth < MIN_ONE_LINE_WIDTH * scale;
  return {
    columns,
    dayWidth: isStacked ? rowWidth / 3 : DAY_WIDTH * scale,
    iconSize: Math.round(ICON_SIZE * Math.min(scale, 1.3)),
    isStacked,
  };
}

interface TemperatureLineProps {
  layout: TableLayout;
  /** One for each column, or undefined where the report lacks that day. */
  days: ({ icon: IconName; color: ColorToken; degreesC: number } | undefined)[];
  color: ColorToken;
}

function TemperatureLine({
  layout: { dayWidth, iconSize },
  days,
  color,
}: TemperatureLineProps): ReactElement {
  const textStyle = { width: dayWidth - iconSize, paddingStart: ICON_GAP };
  return (
    <View className="flex-row items-center">
      {days.map((day, index) => (
        <Fragment key={index}>
          {day ? (
            <Icon icon={day.icon} color={day.color} size={iconSize} />
          ) : (
            <View style={{ width: iconSize }} />
          )}
          <Text variant="chip" color={color} style={textStyle}>
            {day ? formatTemperature(day.degreesC) : "–"}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

export interface StateReport {
  stateName: string;
  report: WeatherReport;
  /** Set when the temperature is too old to be shown without its age. */
  age?: string;
}

function StateRow({
  stateName,
  report,
  age,
  layout,
}: StateReport & { layout: TableLayout }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { columns, isStacked } = layout;
  const days = columns.map((column) => findForecastDay(report, column));
  const temperature = formatTemperature(report.tempC);
  const { label } = describeCondition(report.condition);
  const detail = age ? `${label} · ${age}` : label;
  const accessibleDays = days.flatMap((day, index) =>
    day ? describeForecastDay(columns[index]!.name, day) : [],
  );

  return (
    <Touchable
      label={[stateName, temperature, detail, ...accessibleDays].join("، ")}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className={cx(
        "flex-row flex-wrap content-center items-center border-t border-border px-3.5 py-2",
        isExpanded ? "bg-blue-container" : "bg-surface",
      )}
    >
      <Text variant="bodyBold" className={isStacked ? "w-1/2" : "flex-1"}>
        {stateName}
      </Text>
      <Text
        variant="label"
        align={isStacked ? "end" : "start"}
        className={isStacked ? "w-1/2" : "flex-[1.25]"}
      >
        {temperature}
        <Span variant="caption" color="muted">{` ${detail}`}</Span>
      </Text>
      {columns.length > 0 && (
        <TemperatureLine
          layout={layout}
          color="foreground"
          days={days.map(
            (day) =>
              day && {
                ...describeCondition(day.condition).iconProps,
                degreesC: day.maxC,
              },
          )}
        />
      )}
      {isExpanded && columns.length > 0 && (
        <View className="w-full flex-row items-center justify-end pt-1">
          {!isStacked && (
            <Text variant="caption" color="on-blue" className="pe-6">
              {MINIMUM_LABEL}
            </Text>
          )}
          <TemperatureLine
            layout={layout}
            color="on-blue"
            days={days.map(
              (day) =>
                day && { icon: "moon", color: "on-blue", degreesC: day.minC },
            )}
          />
        </View>
      )}
    </Touchable>
  );
}

interface StatesTableProps {
  states: StateReport[];
  columns: ForecastColumn[];
}

export function StatesTable({
  states,
  columns,
}: StatesTableProps): ReactElement {
  const layout = useTableLayout(columns);
  const { dayWidth, isStacked } = layout;

  return (
    <Card testID="weather-list">
      <View aria-hidden className="flex-row px-3.5 py-1.5">
        {(!isStacked || columns.length === 0) && (
          <>
            <Text variant="caption" color="muted" className="flex-1">
              {translate("services.state")}
            </Text>
            <Text
              variant="caption"
              color="muted"
              align={isStacked ? "end" : "start"}
              className="flex-[1.25]"
            >
              {translate("time.now")}
            </Text>
          </>
        )}
        {columns.map(({ isoDate, name }) => (
          <Text
            key={isoDate}
            variant="caption"
            color="muted"
            style={{ width: dayWidth }}
          >
            {name}
          </Text>
        ))}
      </View>
      {states.map((state) => (
        <StateRow key={state.report.stateCode} layout={layout} {...state} />
      ))}
    </Card>
  );
}
