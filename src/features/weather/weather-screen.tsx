import { memo, type ReactElement } from "react";
import { View } from "react-native";

import {
  isReportStale,
  type WeatherReport,
  weatherResource,
} from "@/api/resources/weather";
import { MessageView } from "@/components/layout/message-view";
import { QueryStateView } from "@/components/layout/query-state-view";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScreenScrollView } from "@/components/layout/screen-scroll-view";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useResource } from "@/hooks/use-resource";
import { useSelectedSudanState } from "@/hooks/use-selected-sudan-state";
import { formatElapsedTime } from "@/i18n/format-time";
import { translate } from "@/i18n/translate";
import { getZonedDateTime, SUDAN_TIME_ZONE } from "@/lib/time-zones";
import { SUDAN_STATES } from "@/regions/regions";

import { listForecastColumns } from "./forecast";
import { ReaderWeatherCard } from "./reader-weather-card";
import { type StateReport, StatesTable } from "./states-table";

function findReport(
  reports: WeatherReport[],
  stateCode: string,
): WeatherReport | undefined {
  return reports.find((report) => report.stateCode === stateCode);
}

/** The age of the reader's report, or else of the first. */
function UpdateTime({
  reports,
}: {
  reports: WeatherReport[];
}): ReactElement | null {
  const now = useCurrentTime();
  const report =
    findReport(reports, useSelectedSudanState().code) ?? reports[0];
  if (!report) return null;
  return (
    <Text
      variant="caption"
      color={isReportStale(report, now) ? "on-amber" : "muted"}
      align="end"
      className="max-w-[45%]"
    >
      {translate("services.weather.updated", {
        time: formatElapsedTime(report.updatedAt, now),
      })}
    </Text>
  );
}

const WeatherList = memo(function WeatherList({
  reports,
}: {
  reports: WeatherReport[];
}): ReactElement {
  const now = useCurrentTime();
  const today = getZonedDateTime(SUDAN_TIME_ZONE, now).isoDate;
  const readerState = useSelectedSudanState();
  const otherStates = SUDAN_STATES.flatMap(
    ({ code, nameAr }): StateReport[] => {
      const report = findReport(reports, code);
      if (!report || code === readerState.code) return [];
      const age = isReportStale(report, now)
        ? formatElapsedTime(report.updatedAt, now)
        : undefined;
      return [{ stateName: nameAr, report, age }];
    },
  );
  const columns = listForecastColumns(reports, today);

  return (
    <>
      <ReaderWeatherCard
        report={findReport(reports, readerState.code)}
        today={today}
      />
      {otherStates.length > 0 && (
        <>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-1">
            <Text role="heading" variant="sectionTitle">
              {translate("services.weather.otherStates")}
            </Text>
            {columns.length > 0 && (
              <Text variant="caption" color="muted">
                {translate("services.weather.tapForMinima")}
              </Text>
            )}
          </View>
          <StatesTable states={otherStates} columns={columns} />
        </>
      )}
    </>
  );
});

export function WeatherScreen(): ReactElement {
  const state = useResource(weatherResource);

  return (
    <Screen>
      <ScreenHeader title={translate("services.weather.title")}>
        {state.data && <UpdateTime reports={state.data.items} />}
      </ScreenHeader>
      <QueryStateView
        state={state}
        skeleton={
          <>
            <Skeleton className="h-52 rounded-card" />
            <Skeleton className="my-2 h-5 w-32 rounded-full" />
            <Skeleton className="h-96 rounded-card" />
          </>
        }
      >
        {({ items }) =>
          items.length > 0 ? (
            <ScreenScrollView onRefresh={state.refresh}>
              <WeatherList reports={items} />
            </ScreenScrollView>
          ) : (
            <MessageView
              icon="cloud-sun"
              accent="amber"
              title={translate("services.weather.emptyTitle")}
              message={translate("services.weather.emptyMessage")}
              action={{
                label: translate("services.refresh"),
                onPress: state.retry,
              }}
            />
          )
        }
      </QueryStateView>
    </Screen>
  );
}
